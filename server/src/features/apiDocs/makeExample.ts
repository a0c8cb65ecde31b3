import { capitalised } from './capitalised';
import { nameIn, type Components, type JsonSchema } from './Components';
import { commonValues, exampleIdOf, exampleTime, valuesByCall } from './exampleValues';
import { aliases, optionalFieldsSent, valuesByNoun } from './exampleValuesByNoun';

interface Place {
  components: Components;
  /** Such as `POST /orders`. */
  call: string;
  isRequest: boolean;
  /** The schemas and members that enclose the value, the innermost first. */
  within: string[];
}

/** `NewOrder`, `OrderSummary` and the member `order` all speak of the same order. */
function nounOf(name: string): string {
  const noun = capitalised(name).replace(/^(New|Batch|Issued|Full)|(Patch|Summary|Item|Batch)+$/g, '');
  return aliases[noun] ?? noun;
}

function givenValue(field: string, { call, within }: Place): unknown {
  const ofNouns = within.flatMap((name) => [valuesByNoun[name], valuesByNoun[nounOf(name)]]);
  const tables = [valuesByCall[call], ...ofNouns, commonValues];
  return tables.find((table) => table && field in table)?.[field];
}

function idOf(field: string, { within }: Place): string {
  return exampleIdOf(nounOf(field === 'id' ? (within[0] ?? '') : field.replace(/Ids?$/, '')));
}

function objectOf(json: JsonSchema, place: Place): object {
  const { components, isRequest, within } = place;
  const sent = optionalFieldsSent[within[0] ?? ''];
  const entries = components.membersOf(json).flatMap(([field, schema, required]) => {
    const value = exampleOfField(field, schema, place);
    const isShown = value !== null && (!isRequest || !sent || sent.includes(field));
    return required || isShown ? [[field, value]] : [];
  });
  return Object.fromEntries(entries) as object;
}

function valueOf(json: JsonSchema, place: Place, field: string): unknown {
  const name = nameIn(json);
  const schema = place.components.resolve(json);
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return valueOf(choice, place, field);
  if (schema.allOf) return Object.assign({}, ...schema.allOf.map((part) => valueOf(part, place, field)));
  if (schema.items) return [valueOf(schema.items as JsonSchema, place, field)];
  if (schema.properties) return objectOf(schema, { ...place, within: [name ?? field, ...place.within] });
  if (schema.format === 'uuid') return idOf(field, place);
  if (schema.format === 'date-time') return exampleTime;
  if (schema.format === 'date') return exampleTime.slice(0, 10);
  return schema.const ?? schema.default ?? schema.enum?.[0] ?? (schema.type === 'boolean' ? false : undefined);
}

export function exampleOfField(field: string, json: JsonSchema, place: Place): unknown {
  const given = givenValue(field, place);
  return given === undefined ? valueOf(json, place, field) : given;
}

/**
 * Fills a schema from the example values: a field takes its call's value, else its record's, else the common one. Ids,
 * times, flags and choices need none. An optional field whose value is null is left out.
 */
export const makeExample = (json: JsonSchema, place: Omit<Place, 'within'>): unknown =>
  valueOf(json, { ...place, within: [] }, '');
