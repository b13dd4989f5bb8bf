import { runOperation } from '../adapterError';

const SECRET = 'sk-marker-secret';

function captureError(libraryError) {
  return runOperation('adapter.method', () =>
    Promise.reject(libraryError),
  ).catch(error => error);
}

describe('runOperation', () => {
  it('reports the operation name and the library code', async () => {
    const error = await captureError({ code: 'E_KEY_INVALIDATED' });

    expect(error).toMatchObject({
      message: 'adapter.method failed with code E_KEY_INVALIDATED',
      code: 'E_KEY_INVALIDATED',
    });
  });

  it('keeps the library message out of every error property', async () => {
    const error = await captureError(new Error(SECRET));

    const properties = Object.getOwnPropertyNames(error);
    expect(properties).not.toContain('cause');
    expect(JSON.stringify(error, properties)).not.toContain(SECRET);
  });

  it.each([
    ['has no code', new Error('failure')],
    ['has free text as its code', { code: SECRET }],
    ['is undefined', undefined],
  ])('uses E_UNKNOWN when the error %s', async (_condition, libraryError) => {
    expect((await captureError(libraryError)).code).toBe('E_UNKNOWN');
  });

  it('converts a synchronous exception to a rejection', async () => {
    const promise = runOperation('adapter.method', () => {
      throw new Error(SECRET);
    });

    await expect(promise).rejects.toMatchObject({ code: 'E_UNKNOWN' });
  });
});
