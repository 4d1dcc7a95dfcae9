import type { Tint } from '../../../lib/theme/art.ts';

/** One SVG path as plain data, so that the app and the icon script draw the same thing. */
export type Shape = {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
};

export type Picture = { tint: Tint; shapes: Shape[] };

type Placement = { x: number; y: number; scale?: number; turn?: number };

export function solid(d: string, fill: string): Shape {
  return { d, fill };
}

export function line(d: string, stroke: string, strokeWidth: number): Shape {
  return { d, fill: 'none', stroke, strokeWidth };
}

/** A filled shape whose corners are rounded by an outline of its own colour. */
export function soft(d: string, fill: string, strokeWidth = 3): Shape {
  return { d, fill, stroke: fill, strokeWidth };
}

export function oval(x: number, y: number, rx: number, ry = rx): string {
  return `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;
}

export function box(x: number, y: number, width: number, height: number, r: number): string {
  const [right, bottom, arc] = [x + width, y + height, `A${r} ${r} 0 0 1`];
  return [
    `M${x + r} ${y}H${right - r}${arc} ${right} ${y + r}`,
    `V${bottom - r}${arc} ${right - r} ${bottom}`,
    `H${x + r}${arc} ${x} ${bottom - r}`,
    `V${y + r}${arc} ${x + r} ${y}Z`,
  ].join('');
}

export function dot(x: number, y: number, r: number, fill: string): Shape {
  return solid(oval(x, y, r), fill);
}

export function sparkle(x: number, y: number, r: number, fill: string): Shape {
  const bend = `Q${x} ${y}`;
  return soft(
    `M${x} ${y - r}${bend} ${x + r} ${y}${bend} ${x} ${y + r}${bend} ${x - r} ${y}${bend} ${x} ${y - r}Z`,
    fill,
    r / 4
  );
}

/** Moves shapes drawn around (0, 0) to their place; `turn` is in degrees, clockwise. */
export function place({ x, y, scale = 1, turn = 0 }: Placement, shapes: Shape[]): Shape[] {
  const outer = `translate(${x} ${y}) rotate(${turn}) scale(${scale})`;
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${outer} ${shape.transform}` : outer,
  }));
}
