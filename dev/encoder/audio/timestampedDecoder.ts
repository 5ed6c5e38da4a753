import { AudioSample, CustomAudioDecoder } from 'mediabunny'
import type { AudioCodec, EncodedPacket } from 'mediabunny'

/** AAC-LC, both versions of HE-AAC, and Opus, which decode to exactly one sample per packet. */
const CODEC_STRINGS = ['mp4a.40.2', 'mp4a.40.5', 'mp4a.40.29', 'opus']
const MAX_QUEUE_SIZE = 32

/**
 * The browser's decoder, with each sample given the timestamp of its packet. Chromium counts the
 * decoded samples instead, so everything after a gap in a recording would play too early.
 */
export class TimestampedDecoder extends CustomAudioDecoder {
  private readonly timestamps: number[] = []
  private readonly decoder = new AudioDecoder({
    output: (data) => {
      const sample = new AudioSample(data)
      sample.setTimestamp(this.timestamps.shift() ?? sample.timestamp)
      this.onSample(sample)
    },
    error: (error) => this.onError(error)
  })

  static override supports(_codec: AudioCodec, config: AudioDecoderConfig): boolean {
    return CODEC_STRINGS.includes(config.codec)
  }

  init(): void {
    this.decoder.configure(this.config)
  }

  async decode(packet: EncodedPacket): Promise<void> {
    this.timestamps.push(packet.timestamp)
    this.decoder.decode(packet.toEncodedAudioChunk())
    if (this.decoder.decodeQueueSize < MAX_QUEUE_SIZE) return
    await new Promise((resolve) =>
      this.decoder.addEventListener('dequeue', resolve, { once: true })
    )
  }

  async flush(): Promise<void> {
    await this.decoder.flush()
    this.timestamps.length = 0
  }

  close(): void {
    if (this.decoder.state !== 'closed') this.decoder.close()
  }
}
