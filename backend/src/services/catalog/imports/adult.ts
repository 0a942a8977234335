/**
 * Whether a domain looks like an adult site's, judged by its name alone. A wrong yes costs little:
 * the domain is still found by exact match.
 */

import { unicodeSpelling } from '../websites/spelling';

const anyOf = (patterns: string): string => patterns.trim().split(/\s+/).join('|');

const ADULT = new RegExp(
  anyOf(`
    porn p0rn pr0n xxx sex seks xnxx xvideo xvid xhamster xhwide xhaccess hamster\\d redtube youjizz
    tube8 spank brazzers bangbros chaturbate stripchat bongacam livejasmin camsoda cam4 camgirl
    camwhore myfreecams onlyfans fansly hentai hanime doujin rule34 e621 nsfw erotic erotik erotis
    erome eporner fuck milf pussy boob tits blowjob cumshot creampie gangbang orgasm bdsm fetish
    incest shemale slut whore escort nude naked bokep xxnx redgifs motherless missav javhd jable
    supjav 18comic 18av adult(?:video|film|game|time|friend|work|chat) fap(?:ello|house|ality)
    thisvid noodlemagazine txxx beeg drtuber tnaflix futanari ecchi yaoi lewd smut horny putas
    upskirt swinger fetlife luxuretv listcrawler skokka skipthegames anybunny eroterest antarvasna
    sxyprn simpcity f95zone boyfriendtv yadong imagefap javtv ^xh(?!t?ml|osa) ^fuq\\. ^hitomi\\.la
    порно секс 色情 成人 エロ アダルト 야동 โป๊ หนังx سكس
    (?:^|[.-])(?:jav(?!a|i|e)|thot|fap|ero[-.]|av\\d|anal[-.]) jav\\. \\.(?:adult|cam|tube)$`),
);

/** Ordinary words that hold one of the above. */
const INNOCENT = new RegExp(
  anyOf(`
    (?:es|sus|middle|uni)sex sensex sextant (?<=[a-z]{3})sex(?:press|pert|plor|change|port|po\\.) seksjon
    ^pornic\\. milford petits titsch nudeln thorny computas disputas euxvideo jerome xxxl komilfo`),
  'g',
);

export function looksAdult(domain: string): boolean {
  const name = unicodeSpelling(domain) ?? domain;
  return ADULT.test(name) && ADULT.test(name.replace(INNOCENT, '_'));
}
