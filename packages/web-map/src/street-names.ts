// Writes a street's name along it. The library's own line labels try one spot
// per stretch and skip streets with many vertices, leaving most unnamed.
import L from 'leaflet';
import type { Label, LabelSymbolizer } from 'protomaps-leaflet';

type Pixel = Label['anchor'];

interface Lettering {
  font: string;
  fill: string;
  stroke: string;
}

// All in pixels.
const STRAIGHT_ENOUGH = 3;
const BETWEEN_TRIES = 56;
const BETWEEN_REPEATS = 320;
const ELBOW_ROOM = 13;

/** As a street sign has it. `Calle 7` and `Calle de la Luz` keep their word. */
const shortened = (name: string) =>
  name
    .replace(/^Calle (?=\p{Lu}\p{L}|\d+ de )/u, '')
    .replace(/^Avenida /, 'Av. ')
    .replace(/^Calzada /, 'Calz. ')
    .replace(/\bDoctor /, 'Dr. ');

const steps = (count: number) => Array.from({ length: count }, (_, at) => at);

/** Where a name could be centred on a line: mid-stretch first, then outwards. */
function spotsAlong(line: Pixel[], width: number) {
  const corners = L.LineUtil.simplify(
    line.map(({ x, y }) => L.point(x, y)),
    STRAIGHT_ENOUGH
  );
  return corners.flatMap((from, index) => {
    const to = corners[index + 1] ?? from;
    const length = from.distanceTo(to);
    const slack = (length - width) / 2 - ELBOW_ROOM;
    if (slack < 0) return [];
    const forward = to
      .subtract(from)
      .divideBy(to.x < from.x ? -length : length);
    const middle = from.add(to).divideBy(2);
    return steps(2 * Math.floor(slack / BETWEEN_TRIES) + 1).map((attempt) => {
      const shift = attempt % 2 ? -(attempt + 1) / 2 : attempt / 2;
      return {
        forward,
        centre: middle.add(forward.multiplyBy(shift * BETWEEN_TRIES)),
      };
    });
  });
}

/** Squares that cover a slanted name, to keep other labels off it. */
function footprint(centre: L.Point, forward: L.Point, width: number) {
  const gaps = Math.ceil(width / (2 * ELBOW_ROOM));
  return steps(gaps + 1).map((step) => {
    const { x, y } = centre.add(
      forward.multiplyBy(width * (step / gaps - 0.5))
    );
    return {
      minX: x - ELBOW_ROOM,
      minY: y - ELBOW_ROOM,
      maxX: x + ELBOW_ROOM,
      maxY: y + ELBOW_ROOM,
    };
  });
}

export const streetNames = ({
  font,
  fill,
  stroke,
}: Lettering): LabelSymbolizer => ({
  place({ scratch }, lines, { props }) {
    const start = lines[0]?.[0];
    if (!start || !props.name) return undefined;
    const name = shortened(String(props.name));
    scratch.font = font;
    const { width } = scratch.measureText(name);

    return lines
      .flatMap((line) => spotsAlong(line, width))
      .map(({ centre, forward }) => ({
        anchor: Object.assign(start.clone(), { x: centre.x, y: centre.y }),
        bboxes: footprint(centre, forward, width),
        deduplicationKey: name,
        deduplicationDistance: BETWEEN_REPEATS,
        draw(canvas) {
          canvas.rotate(Math.atan2(forward.y, forward.x));
          canvas.font = font;
          canvas.textAlign = 'center';
          canvas.textBaseline = 'middle';
          canvas.lineJoin = 'round';
          canvas.lineWidth = 3;
          canvas.strokeStyle = stroke;
          canvas.fillStyle = fill;
          canvas.strokeText(name, 0, 0);
          canvas.fillText(name, 0, 0);
        },
      }));
  },
});
