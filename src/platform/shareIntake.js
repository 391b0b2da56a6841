import {requireNativeModule} from 'expo';

const nativeShareIntake = requireNativeModule('ShareIntake');

const toShare = ({text, files}) => ({
  text: text ?? null,
  files: files.map(({uri, name, mimeType, size}) => ({
    uri,
    name,
    mimeType: mimeType ?? null,
    size: size ?? null,
  })),
});

/**
 * The native module holds each share until `takeShares` returns it.
 *
 * @type {import('./platformTypes.js').ShareIntake}
 */
export const shareIntake = {
  subscribe(listener) {
    async function deliverShares() {
      const shares = await nativeShareIntake.takeShares();
      shares.forEach(share => listener(toShare(share)));
    }

    const subscription = nativeShareIntake.addListener(
      'onSharesAvailable',
      deliverShares,
    );
    deliverShares();
    return () => subscription.remove();
  },
};
