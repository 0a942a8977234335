/** The lowest cost so far of each service that a search has met, by place. */

const PLACES = 2 ** 24;

export class Costs extends Map<number, number> {
  best = Infinity;

  of(place: number): number {
    return this.get(place) ?? Infinity;
  }

  offer(place: number, cost: number): void {
    if (cost === Infinity || cost >= this.of(place)) return;
    this.set(place, cost);
    this.best = Math.min(this.best, cost);
  }

  /** Cost and place are packed into one number, since typed arrays sort many times faster. */
  cheapestFirst(): number[] {
    const packed = new Float64Array(this.size);
    let at = 0;
    this.forEach(
      (cost, place) => (packed[at++] = Math.round((cost - this.best) * 100) * PLACES + place),
    );
    packed.sort();
    return [...packed].map((number) => number % PLACES);
  }
}
