import { describe, expect, it } from 'vitest';

import { parsePitchFile } from './pitchFile';

const LINE = '{"name":"Arena Nord","lat":44.6,"lng":10.9,"sports":["futsal"]}';
const PITCH_TAGS = { leisure: 'pitch', sport: 'soccer' };
const NODE = { type: 'node', id: 1, lat: 44.6, lon: 10.9, tags: PITCH_TAGS };

function parseElements(...elements) {
  return parsePitchFile(JSON.stringify({ elements }, null, 2));
}

describe('NDJSON', () => {
  it('reads one record per line', () => {
    expect(parsePitchFile(LINE)).toEqual([
      { name: 'Arena Nord', latitude: 44.6, longitude: 10.9, sports: ['futsal'] },
    ]);
  });

  it('accepts CRLF and blank lines', () => {
    expect(parsePitchFile(`${LINE}\r\n\r\n${LINE}\r\n`)).toHaveLength(2);
  });

  it('names the line and field of an invalid value', () => {
    expect(() => parsePitchFile(`${LINE}\n${LINE.replace('44.6', '144.6')}`)).toThrow(/^line 2: lat: /);
  });

  it('names a line that is not JSON', () => {
    expect(() => parsePitchFile('name;lat;lng')).toThrow(/^line 1: not JSON/);
  });
});

describe('Overpass reply', () => {
  it('reads the centre, address and sports of a way', () => {
    const tags = {
      leisure: 'pitch',
      sport: 'soccer;basketball',
      'addr:street': 'Via Emilia',
      'addr:housenumber': '5',
    };

    expect(parseElements({ type: 'way', id: 7, center: { lat: 44.6, lon: 10.9 }, tags })).toMatchObject([
      {
        osmId: 'way/7',
        address: 'Via Emilia 5',
        latitude: 44.6,
        longitude: 10.9,
        sports: ['soccer', 'basketball'],
      },
    ]);
  });

  it('names the fix for a way without a centre', () => {
    expect(() => parseElements({ type: 'way', id: 7, tags: PITCH_TAGS })).toThrow(/way\/7.*out center/);
  });

  it('rejects a reply that timed out', () => {
    const reply = { elements: [NODE], remark: 'runtime error: Query timed out' };

    expect(() => parsePitchFile(JSON.stringify(reply))).toThrow(/incomplete/);
  });
});
