/** Multiplayer games whose servers can still be joined. */

import { load, type Source } from '../source';

interface Game {
  name: string;
  release_year?: number;
  options: { protocol: string };
}

/** Older games have lost their server lists, unless Steam keeps them. */
const OLDEST_YEAR = 2012;
/** As in "Terraria - TShock": another server program for the same game. */
const SERVER_MOD = / - (?!Galactic)|Multiplayer|OpenMP/;

export const games: Source = {
  credit: { name: 'gamedig', licence: 'MIT', use: 'Multiplayer games' },
  candidates: () =>
    Object.values((load('gamedig') as { games: Record<string, Game> }).games)
      .filter(
        (game) => (game.release_year ?? 0) >= OLDEST_YEAR || game.options.protocol === 'valve',
      )
      .filter(({ name }) => !SERVER_MOD.test(name))
      .map(({ name }) => ({
        name: name.replace(/^[a-z]/, (letter) => letter.toUpperCase()),
        category: 'gaming',
        countryCodes: [],
        tier: 5,
      })),
};
