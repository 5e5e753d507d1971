export function getDrawingContext<Context>(canvas: {
  getContext(contextId: '2d'): Context | null;
}): Context {
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('canvas.getContext("2d") returned null.');
  }
  return context;
}
