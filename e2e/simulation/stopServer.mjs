export default function stopServer() {
  return globalThis.stopSimulationServer();
}
