import { deflateSync } from 'node:zlib';

// Just enough of https://wiki.openstreetmap.org/wiki/PBF_Format to make extracts for tests.
const varint = value =>
  value < 128 ? [value] : [128 + (value % 128), ...varint(Math.floor(value / 128))];
const signed = value => (value < 0 ? -2 * value - 1 : 2 * value);
const number = (field, value) => [...varint(field * 8), ...varint(value)];
const bytes = (field, data) => [...varint(field * 8 + 2), ...varint(data.length), ...data];
const text = (field, value) => bytes(field, Buffer.from(value));
const packed = (field, values) => bytes(field, values.flatMap(varint));

function block(type, content) {
  const blob = bytes(3, deflateSync(Buffer.from(content)));
  const header = [...text(1, type), ...number(3, blob.length)];
  return Buffer.from([0, 0, 0, header.length, ...header, ...blob]);
}

/** The blocks of an .osm.pbf file: its header, its nodes and its ways. */
export function extractBlocks({ nodes, ways }, box) {
  const strings = [''];
  const intern = value => strings.push(value) - 1;
  const tagged = (tags = {}) => [
    ...packed(2, Object.keys(tags).map(intern)),
    ...packed(3, Object.values(tags).map(intern)),
  ];
  const degrees = (field, value, scale) => number(field, signed(Math.round(value * scale)));

  const nodeGroup = [...nodes].flatMap(([id, { lat, lng, tags }]) =>
    bytes(1, [
      ...number(1, signed(id)),
      ...tagged(tags),
      ...degrees(8, lat, 1e7),
      ...degrees(9, lng, 1e7),
    ]),
  );
  const wayGroup = [...ways].flatMap(([id, { refs, tags }]) => {
    const steps = refs.map((ref, i) => signed(ref - (refs[i - 1] ?? 0)));
    return bytes(3, [...number(1, id), ...tagged(tags), ...packed(8, steps)]);
  });
  const table = strings.flatMap(value => text(1, value));
  const edges =
    box &&
    [box.west, box.east, box.north, box.south].flatMap((edge, i) => degrees(i + 1, edge, 1e9));
  return [
    block('OSMHeader', [...(edges ? bytes(1, edges) : []), ...text(4, 'OsmSchema-V0.6')]),
    ...[nodeGroup, wayGroup].map(group =>
      block('OSMData', [...bytes(1, table), ...bytes(2, group)]),
    ),
  ];
}
