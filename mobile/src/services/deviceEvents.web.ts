/** In a browser, the query library follows the online and visibility events by itself. */

export function watchDevice(): void {}
