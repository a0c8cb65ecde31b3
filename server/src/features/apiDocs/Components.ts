import { z } from 'zod';
import { schemaNames } from './schemaNames';

export type JsonSchema = z.core.JSONSchema.JSONSchema;
type Direction = 'input' | 'output';

const PREFIX = '#/components/schemas/';

export const nameIn = ({ $ref }: JsonSchema): string | undefined => $ref?.slice(PREFIX.length);

/** Takes out what only clutters, and leaves answers open to new members. */
function tidy(io: Direction, source: z.core.$ZodType, json: JsonSchema): void {
  json.description = z.globalRegistry.get(source)?.description;
  if (json.format) delete json.pattern;
  if (json.minimum === Number.MIN_SAFE_INTEGER) delete json.minimum;
  if (json.maximum === Number.MAX_SAFE_INTEGER) delete json.maximum;
  if (io === 'output' && source instanceof z.ZodObject) delete json.additionalProperties;
  if (source instanceof z.ZodPipe && source.out instanceof z.ZodBoolean) json.type = 'boolean';
}

/** Turns zod schemas into JSON Schema, and gathers those that have a name. */
export class Components {
  readonly schemas: Record<string, JsonSchema> = {};

  /** A reference if the schema has a name, its own or the one given. */
  add(schema: z.ZodType, io: Direction, name?: string): JsonSchema {
    const known = schemaNames.get(schema)?.id;
    if (known && known in this.schemas) return { $ref: PREFIX + known };
    const converted = z.toJSONSchema(z.array(schema), {
      io,
      metadata: schemaNames,
      override: ({ zodSchema, jsonSchema }) => tidy(io, zodSchema, jsonSchema),
    });
    const { $defs, items } = JSON.parse(JSON.stringify(converted).replaceAll('#/$defs/', PREFIX)) as JsonSchema;
    Object.assign(this.schemas, $defs);
    const json = items as JsonSchema;
    if (json.$ref || !name) return json;
    this.schemas[name] = json;
    return { $ref: PREFIX + name };
  }

  /** A query's or a path's schema, whose members are published one by one. */
  static inline(schema: z.ZodType): JsonSchema {
    const apart = new Components();
    return apart.resolve(apart.add(schema, 'input'));
  }

  resolve(json: JsonSchema): JsonSchema {
    return this.schemas[nameIn(json) ?? ''] ?? json;
  }

  /** An object's members, each with whether it is required. */
  membersOf(json: JsonSchema): [name: string, schema: JsonSchema, required: boolean][] {
    const { properties = {}, required = [] } = this.resolve(json);
    return Object.entries(properties).map(([name, schema]) => [name, schema as JsonSchema, required.includes(name)]);
  }
}
