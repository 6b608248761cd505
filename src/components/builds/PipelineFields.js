import TextField from '../forms/TextField.js';

export default function PipelineFields({ isNew }) {
  return (
    <>
      <TextField
        name="name"
        label="Name"
        placeholder="web-app"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={isNew}
        nextFieldName="defaultBranch"
      />
      <TextField
        name="defaultBranch"
        label="Default branch"
        hint="The pipeline is failing when the latest result on this branch is a failure."
        autoCapitalize="none"
        autoCorrect={false}
        submitsForm={isNew}
      />
    </>
  );
}
