interface Coordinates {
  lat: number;
  lng: number;
}

const DEGREES = String.raw`(-?\d{1,3}\.\d+)`;
const PAIR = String.raw`${DEGREES},[\s+]*${DEGREES}`;

/** In each list, the patterns of a selected point precede that of the viewport's centre. */
const LINK_FORMATS = [
  {
    hostPattern: /(^|[\s/.])google\.[a-z.]+\//,
    isLngFirst: false,
    patterns: [
      `.*!3d${DEGREES}!4d${DEGREES}`,
      `[?&](?:q|query|daddr|destination)=(?:loc:)?${PAIR}`,
      `/(?:place|search)/${PAIR}`,
      `(?:@|[?&]ll=)${PAIR}`,
    ],
  },
  {
    hostPattern: /(^|[\s/.])yandex\.[a-z.]+\//,
    isLngFirst: true,
    patterns: [String.raw`(?:\[point\]|[?&]pt)=${PAIR}`, `[?&]ll=${PAIR}`],
  },
  {
    hostPattern: /(^|[\s/.])2gis\.[a-z.]+\//,
    isLngFirst: true,
    patterns: [`/${PAIR}`, `[?&]m=${PAIR}`],
  },
];

/** A route has two ends, and its viewport is centred on neither. */
const ROUTE_LINK_PATTERN = /\/dir\/[^?]|[?&]rtext=|\/directions\/|\/routeSearch\//;

/** `41.2995, 69.2401`, also with decimal commas, a semicolon, a space or parentheses. */
const TYPED_PAIR_PATTERN = /^\(?(-?\d{1,3}[.,]\d+)°?[\s,;]+(-?\d{1,3}[.,]\d+)°?\)?$/;

/** Unlike `decodeURIComponent`, this does not throw on a truncated link. */
function decodeAsciiEscapes(text: string): string {
  return text.replace(/%[2-7][\da-f]/gi, (escape) => decodeURIComponent(escape));
}

function matchPair(text: string, pattern: RegExp | string): [number, number] | null {
  const [, first, second] = text.match(pattern) ?? [];
  if (!first || !second) return null;
  return [Number(first.replace(',', '.')), Number(second.replace(',', '.'))];
}

/** Reads typed coordinates or a Google, Yandex or 2GIS link. Null unless the text holds one point. */
export function parseCoordinates(input: string): Coordinates | null {
  const text = decodeAsciiEscapes(input.trim());
  const typedPair = matchPair(text, TYPED_PAIR_PATTERN);
  if (typedPair) return { lat: typedPair[0], lng: typedPair[1] };

  const format = LINK_FORMATS.find(({ hostPattern }) => hostPattern.test(text));
  if (!format || ROUTE_LINK_PATTERN.test(text)) return null;
  const pair = format.patterns.map((pattern) => matchPair(text, pattern)).find(Boolean);
  if (!pair) return null;
  return format.isLngFirst ? { lat: pair[1], lng: pair[0] } : { lat: pair[0], lng: pair[1] };
}

/** `41.2995, 69.2401` */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat}, ${lng}`;
}
