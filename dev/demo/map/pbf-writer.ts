// Writes nodes and ways in OpenStreetMap's PBF format.
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

export type OsmTags = Record<string, string>;

export interface OsmNode {
  id: number;
  lat: number;
  lng: number;
  tags?: OsmTags;
}

export interface OsmWay {
  id: number;
  refs: number[];
  tags: OsmTags;
}

const PER_BLOCK = 8000;

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type: 'OSMHeader' | 'OSMData', body: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, body.length);
    pbf.writeBytesField(3, deflateSync(body));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const deltas = (values: number[]) =>
  values.map((value, index) => value - (values[index - 1] ?? 0));

type IndexOf = (text: string) => number;

function dataBlock(writeGroup: (group: PbfWriter, indexOf: IndexOf) => void) {
  const strings = new Map([['', 0]]);
  const indexOf: IndexOf = (text) => {
    const index = strings.get(text) ?? strings.size;
    strings.set(text, index);
    return index;
  };
  const group = message((pbf) => writeGroup(pbf, indexOf));
  const table = message((pbf) => {
    for (const text of strings.keys()) pbf.writeStringField(1, text);
  });
  return fileBlock(
    'OSMData',
    message((pbf) => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    })
  );
}

const denseNodes = (nodes: OsmNode[], indexOf: IndexOf) =>
  message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(
      8,
      deltas(nodes.map(({ lat }) => Math.round(lat * 1e7)))
    );
    pbf.writePackedSVarint(
      9,
      deltas(nodes.map(({ lng }) => Math.round(lng * 1e7)))
    );
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags = {} }) => [
        ...Object.entries(tags).flat().map(indexOf),
        0,
      ])
    );
  });

const way = ({ id, refs, tags }: OsmWay, indexOf: IndexOf) =>
  message((pbf) => {
    pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
    pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
    pbf.writePackedSVarint(8, deltas(refs));
  });

const inBlocks = <Item>(items: Item[]) =>
  Array.from({ length: Math.ceil(items.length / PER_BLOCK) }, (_, index) =>
    items.slice(index * PER_BLOCK, (index + 1) * PER_BLOCK)
  );

/** Both lists are in order of id. */
export function encodeExtract(nodes: OsmNode[], ways: OsmWay[]): Buffer {
  return Buffer.concat([
    fileBlock(
      'OSMHeader',
      message((pbf) => {
        pbf.writeStringField(4, 'OsmSchema-V0.6');
        pbf.writeStringField(4, 'DenseNodes');
      })
    ),
    ...inBlocks(nodes).map((block) =>
      dataBlock((group, indexOf) =>
        group.writeBytesField(2, denseNodes(block, indexOf))
      )
    ),
    ...inBlocks(ways).map((block) =>
      dataBlock((group, indexOf) => {
        for (const each of block) group.writeBytesField(3, way(each, indexOf));
      })
    ),
  ]);
}
