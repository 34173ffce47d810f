// Cars that glide between positions and turn the short way round.
import { pointBetween, shortestTurn } from '@ohtli/contract';
import { CAR_SIZE, CAR_SVG, glideMs, type MapCar } from '@ohtli/theme';
import L from 'leaflet';

export const prefersStillness = (): boolean =>
  matchMedia('(prefers-reduced-motion: reduce)').matches;

class GlidingCar {
  readonly marker: L.Marker;
  private readonly body = document.createElement('div');
  private heading = 0;
  private movedAt = performance.now();
  private frame = 0;

  constructor(private target: MapCar) {
    this.body.innerHTML = CAR_SVG;
    this.marker = L.marker(target, {
      icon: L.divIcon({
        html: this.body,
        className: 'map-car',
        iconSize: [CAR_SIZE, CAR_SIZE],
      }),
      interactive: false,
      keyboard: false,
      zIndexOffset: 1000,
    }).on('remove', () => cancelAnimationFrame(this.frame));
    this.face(target.heading);
  }

  glideTo(target: MapCar): void {
    if (L.latLng(target).equals(this.target)) return;
    const from = this.marker.getLatLng();
    const { heading } = this;
    const start = performance.now();
    const duration = prefersStillness() ? 1 : glideMs(start - this.movedAt);
    this.target = target;
    this.movedAt = start;

    const step = () => {
      const share = Math.min(1, (performance.now() - start) / duration);
      this.marker.setLatLng(pointBetween(from, target, share));
      // A turn is over well before the next corner.
      this.face(
        heading + shortestTurn(heading, target.heading) * Math.min(1, share * 3)
      );
      if (share < 1) this.frame = requestAnimationFrame(step);
    };
    cancelAnimationFrame(this.frame);
    step();
  }

  private face(heading: number): void {
    this.heading = heading;
    this.body.style.transform = `rotate(${heading}deg)`;
  }
}

export class CarLayer {
  private readonly shown = new Map<string, GlidingCar>();

  constructor(private readonly map: L.Map) {}

  show(cars: MapCar[]): void {
    const keys = new Set(cars.map(({ key }) => key));
    for (const [key, car] of this.shown) {
      if (keys.has(key)) continue;
      car.marker.remove();
      this.shown.delete(key);
    }
    for (const target of cars) {
      const car = this.shown.get(target.key) ?? new GlidingCar(target);
      this.shown.set(target.key, car);
      car.marker.addTo(this.map);
      car.glideTo(target);
    }
  }
}
