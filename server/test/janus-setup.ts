import { startJanus } from './janus.js';

/** The test processes inherit the settings, which `getMediaEnvironment` reads. */
export default async function startSharedJanus() {
  const janus = await startJanus();
  Object.assign(process.env, janus.environment);
  return janus.stop;
}
