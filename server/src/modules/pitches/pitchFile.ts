import { coordinatesSchema } from '@cinque/core';
import * as z from 'zod';

import type { PitchRecord } from './pitchRecords';

const { latitude: latitudeSchema, longitude: longitudeSchema } = coordinatesSchema.shape;

const lineSchema = z.object({
  osmId: z.string().min(1).max(40).nullish(),
  name: z.string().nullish(),
  address: z.string().nullish(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  sports: z.array(z.string()),
});

const pointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
const elementSchema = pointSchema.partial().extend({
  type: z.string(),
  id: z.int(),
  center: pointSchema.optional(),
  tags: z.record(z.string(), z.string()).default({}),
});
const overpassReplySchema = z.object({ elements: z.array(elementSchema), remark: z.string().optional() });

/** Parses an Overpass JSON reply or NDJSON. Throws with the line or element of the first invalid record. */
export function parsePitchFile(text: string): PitchRecord[] {
  return /"elements"\s*:/.test(text) ? parseOverpassReply(text) : parseLines(text);
}

function parseLines(text: string): PitchRecord[] {
  return text.split(/\r\n?|\n/).flatMap((line, lineIndex) => {
    if (line.trim() === '') {
      return [];
    }
    const { lat, lng, ...facts } = parseJson(lineSchema, line, `line ${lineIndex + 1}`);
    return { ...facts, latitude: lat, longitude: lng };
  });
}

function parseOverpassReply(text: string): PitchRecord[] {
  const { elements, remark } = parseJson(overpassReplySchema, text, 'Overpass reply');
  // Overpass answers a timeout with status 200, a remark and part of the elements.
  if (remark?.includes('error')) {
    throw new Error(`Overpass reply is incomplete: ${remark}`);
  }
  return elements.map(convertElement);
}

function convertElement(element: z.infer<typeof elementSchema>): PitchRecord {
  const { tags } = element;
  const osmId = `${element.type}/${element.id}`;
  const { lat, lon } = element.center ?? element;
  if (lat === undefined || lon === undefined) {
    throw new Error(`${osmId} has no coordinates; end the Overpass query with "out center"`);
  }
  const street = tags['addr:street'];
  return {
    osmId,
    name: tags.name,
    address: street && `${street} ${tags['addr:housenumber'] ?? ''}`,
    latitude: lat,
    longitude: lon,
    sports: tags.sport?.split(/[;,]/) ?? [],
    leisure: tags.leisure ?? '',
    access: tags.access,
  };
}

function parseJson<Output>(schema: z.ZodType<Output>, json: string, origin: string): Output {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const reason = issue
      ? `${issue.path.join('.') || 'value'}: ${issue.message}`
      : `not JSON (${String(error)})`;
    throw new Error(`${origin}: ${reason}`, { cause: error });
  }
}
