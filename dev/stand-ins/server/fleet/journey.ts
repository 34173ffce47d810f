// A car's progress along one route.
import {
  RoutePath,
  type LatLng,
  type Pose,
  type RoadRoute,
} from '@ohtli/contract';

export class Journey {
  private readonly path: RoutePath;
  private alongM: number;

  constructor(
    readonly route: RoadRoute,
    from: LatLng
  ) {
    this.path = new RoutePath(route.polyline);
    this.alongM = this.path.locate(from).alongM;
  }

  get arrived(): boolean {
    return this.alongM >= this.path.lengthM;
  }

  drive(seconds: number): Pose {
    const metresPerSecond =
      this.path.lengthM / Math.max(1, this.route.durationS);
    this.alongM += metresPerSecond * seconds;
    return this.path.at(this.alongM);
  }
}
