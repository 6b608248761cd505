// Picking an image runs the first sequence, and saving its form runs the second.
const STEP_SEQUENCES = [
  ['decode', 'fullSize', 'thumbnail'],
  ['connect', 'transfer'],
];

const MESSAGES_BY_STEP = {
  decode: 'Opening image…',
  fullSize: 'Resizing image…',
  thumbnail: 'Making a thumbnail…',
  connect: 'Connecting…',
};

/** A data URL is sent as text, so each of its characters is one byte. */
function formatTransferMessage({ fullSize, thumbnail }) {
  return `Uploading ${Math.ceil((fullSize.length + thumbnail.length) / 1000)} KB…`;
}

/** Returns `{ message, stepNumber, stepCount }` for the running `step`. `transfer` needs `image`. */
export function describeImageProgress(step, image) {
  const steps = STEP_SEQUENCES.find((sequence) => sequence.includes(step));
  return {
    message: step === 'transfer' ? formatTransferMessage(image) : MESSAGES_BY_STEP[step],
    stepNumber: steps.indexOf(step) + 1,
    stepCount: steps.length,
  };
}
