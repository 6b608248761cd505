import { countFailingPipelines, getRecordCount } from '../../../domain/summary.js';
import { formatCount } from '../../../domain/text.js';
import { DOC_ICON } from '../../config/docs.js';
import ChangeRequestsTile from './ChangeRequestsTile.js';
import TileGrid from './TileGrid.js';
import WorkspaceTile from './WorkspaceTile.js';

function describeBuilds(summary) {
  const pipelineCount = Object.keys(summary.pipelines).length;
  const failingCount = countFailingPipelines(summary);
  if (pipelineCount === 0) return { figure: 'No pipelines', tone: 'primary' };
  if (failingCount === 0) return { figure: 'None failing', tone: 'primary' };
  return {
    figure: `${failingCount} of ${pipelineCount} failing`,
    figureColor: 'dangerText',
    tone: 'danger',
  };
}

function formatFigure(count, noun) {
  return count > 0 ? formatCount(count, noun) : `No ${noun}s`;
}

/** Every figure comes from the project's one summary document. */
export default function WorkspaceTiles({ summary }) {
  return (
    <>
      <ChangeRequestsTile summary={summary} />
      <TileGrid>
        <WorkspaceTile
          title="Builds"
          icon="hammer-outline"
          routeName="Pipelines"
          {...describeBuilds(summary)}
        />
        <WorkspaceTile
          title="Design"
          icon="color-palette-outline"
          tone="accent"
          routeName="Designs"
          figure={formatFigure(getRecordCount(summary, 'designItems'), 'mockup')}
        />
        <WorkspaceTile
          title="Docs"
          icon={DOC_ICON}
          tone="success"
          routeName="Docs"
          figure={formatFigure(getRecordCount(summary, 'docs'), 'doc')}
        />
        <WorkspaceTile
          title="QA"
          icon="bug-outline"
          tone="warning"
          routeName="Qa"
          figure={formatFigure(summary.bugCounts?.open ?? 0, 'open bug')}
        />
      </TileGrid>
    </>
  );
}
