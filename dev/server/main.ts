import { stopOnSignals } from '../../server/src/startServer';
import { runEntryPoint } from '../runEntryPoint';
import { formatSummary } from './formatSummary';
import { startFromEnvironment } from './startFromEnvironment';

runEntryPoint(async () => {
  const server = await startFromEnvironment();
  stopOnSignals(server);
  console.log(formatSummary(server));
});
