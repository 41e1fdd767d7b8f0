import { getChromiumPath } from './prerequisites';
import { runCommand, runScript } from './runScript';
import { startEmulators } from './startEmulators';

// Each stage has the Jest projects that need the same emulators, and the directories they cover.
const STAGES = [
  { projects: ['unit'], directories: ['unit'], emulators: null },
  { projects: ['server'], directories: ['server'], emulators: { hasFunctions: false } },
  {
    projects: ['ios', 'android'],
    directories: ['acceptance', 'app', 'native'],
    emulators: { hasFunctions: true },
  },
  // The smoke test starts `npm run dev` itself.
  { projects: ['smoke'], directories: ['smoke'], emulators: null },
];

const PROJECT_NAMES = STAGES.flatMap((stage) => stage.projects);

/** An empty `requestedNames` requests every name. */
function filterRequested(names: string[], requestedNames: string[]): string[] {
  return names.filter((name) => requestedNames.length === 0 || requestedNames.includes(name));
}

/** Arguments are project names, paths under tests/, and any other Jest options. */
runScript(async () => {
  const args = process.argv.slice(2);
  const requestedProjects = args.filter((arg) => PROJECT_NAMES.includes(arg));
  const jestArgs = args.filter((arg) => !PROJECT_NAMES.includes(arg));
  const requestedDirectories = jestArgs.flatMap((arg) => /tests\/(\w+)/.exec(arg)?.[1] ?? []);

  const stages = STAGES.map((stage) => ({
    ...stage,
    projects: filterRequested(stage.projects, requestedProjects),
    directories: filterRequested(stage.directories, requestedDirectories),
  })).filter((stage) => stage.projects.length > 0 && stage.directories.length > 0);
  if (stages.length === 0) throw new Error(`No tests match: ${args.join(' ')}`);
  if (stages.some((stage) => stage.projects.includes('smoke'))) getChromiumPath();

  const failedProjects: string[] = [];
  for (const stage of stages) {
    const emulators = stage.emulators && (await startEmulators(stage.emulators));
    for (const project of stage.projects) {
      await runCommand('jest', [...jestArgs, '--selectProjects', project]).catch(() =>
        failedProjects.push(project),
      );
    }
    await emulators?.stopProcess();
  }
  if (failedProjects.length > 0) throw new Error(`Failed: ${failedProjects.join(', ')}`);
});
