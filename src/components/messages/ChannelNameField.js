import TextField from '../forms/TextField.js';

export default function ChannelNameField() {
  return (
    <TextField
      autoFocus
      submitsForm
      name="title"
      label="Name"
      placeholder="design, release…"
      hint="Everyone in the project can read the channel."
      autoCapitalize="none"
    />
  );
}
