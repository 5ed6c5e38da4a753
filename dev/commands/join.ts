import path from 'node:path'
import { startHarness } from '../harness/harness'
import { readJob } from '../harness/job'
import type { JobResult } from '../harness/job'

// Joins the clips of a job file (see ../harness/job.ts) and prints the result as one line of JSON.

async function runCommand(args: string[]): Promise<JobResult> {
  if (args.length !== 2) throw new Error('Usage: npm run join -- JOB.json OUT.mp4')
  // npm runs scripts in the package's directory, and names the caller's in INIT_CWD.
  const [jobPath, outputPath] = args.map((arg) => path.resolve(process.env.INIT_CWD ?? '', arg))
  const job = await readJob(jobPath)
  const harness = await startHarness()
  try {
    return await harness.runJob(job, outputPath)
  } finally {
    await harness.close()
  }
}

function printResult(result: JobResult | { errorCode: 'command_failed'; message: string }): void {
  console.log(JSON.stringify(result))
  process.exitCode = 'errorCode' in result ? 1 : 0
}

runCommand(process.argv.slice(2)).then(printResult, ({ message }: Error) =>
  // Playwright appends the page's stack trace to the message.
  printResult({ errorCode: 'command_failed', message: message.split('\n    at ')[0] })
)
