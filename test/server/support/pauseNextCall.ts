/** Resolves when `mock` is next called, with a function that resolves that call. */
export function pauseNextCall(mock) {
  return new Promise(resolveCalled => {
    mock.mockImplementationOnce(
      () => new Promise(resolveCall => resolveCalled(resolveCall)),
    );
  });
}
