import type { Services } from '../services'
import { JoinError } from '../services/joiner'
import { type Draft, isProbed, type SourceProblem, type SourceProblems } from './model'

async function findProblem(
  { files }: Services,
  uri: string,
  probe: Promise<unknown>
): Promise<SourceProblem | undefined> {
  try {
    await probe
    return undefined
  } catch (error) {
    if (error instanceof JoinError && error.errorCode === 'source_unsupported') return 'unsupported'
    const sizeBytes = await files.getFileSize(uri).catch(() => 0)
    return sizeBytes === null ? 'missing' : 'unreadable'
  }
}

/** Probes each clip and the MP3. A usable one gets an undefined entry. Never rejects. */
export async function findSourceProblems(
  services: Services,
  { clips, audioFileUri }: Pick<Draft, 'clips' | 'audioFileUri'>
): Promise<SourceProblems> {
  const { joiner } = services
  const problems: Record<string, SourceProblem | undefined> = {}
  await Promise.all(
    clips.map(async (clip) => {
      const problem = await findProblem(services, clip.sourceUri, joiner.probe(clip.sourceUri))
      problems[clip.sourceUri] = isProbed(clip) ? problem : (problem ?? 'unreadable')
    })
  )
  if (audioFileUri) {
    const problem = await findProblem(services, audioFileUri, joiner.probeAudio(audioFileUri))
    problems[audioFileUri] = problem
  }
  return problems
}
