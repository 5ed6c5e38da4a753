import { z } from 'zod'

import { createTaskQueue } from '../lib/promises'
import type { KeyValueService } from '../services/keyValue'

export const FORMAT_VERSION = 1

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() })

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data })
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text))
  } catch {
    return null
  }
}

/** Returns null when `text` is damaged or has another format version. */
export function decodeRecord<Data>(text: string, schema: z.ZodType<Data>): Data | null {
  const envelope = parseEnvelope(text)
  if (envelope?.version !== FORMAT_VERSION) return null
  return schema.safeParse(envelope.data).data ?? null
}

/** One versioned record under a fixed key. */
export class StoredRecord<Data> {
  private readonly enqueueWrite = createTaskQueue()

  constructor(
    private readonly keyValue: KeyValueService,
    private readonly key: string,
    private readonly schema: z.ZodType<Data>
  ) {}

  /**
   * Resolves with null when the record is absent, or damaged and backed up under `damaged:<key>`.
   * Rejects when it cannot be read or a later release wrote it; the caller must then not write.
   */
  async read(): Promise<Data | null> {
    const text = await this.keyValue.getItem(this.key)
    if (text === null) return null
    const data = decodeRecord(text, this.schema)
    if (data !== null) return data
    const version = parseEnvelope(text)?.version ?? FORMAT_VERSION
    if (version > FORMAT_VERSION) {
      throw new Error(`Record "${this.key}" has version ${version}; expected ${FORMAT_VERSION}`)
    }
    await this.keyValue.setItem(`damaged:${this.key}`, text)
    return null
  }

  write(data: Data): Promise<void> {
    return this.enqueueWrite(() => this.keyValue.setItem(this.key, encodeRecord(data)))
  }
}
