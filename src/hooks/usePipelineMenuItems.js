import { useNavigation } from '@react-navigation/native';
import { usePermission } from './useCurrentProject.js';

/** Returns the menu items that set a pipeline up, or none if the user's role cannot. */
export function usePipelineMenuItems(pipelineId) {
  const navigation = useNavigation();
  const canEditPipelines = usePermission('pipeline.write');
  if (!canEditPipelines) return [];

  return [
    {
      label: 'Webhook and token',
      icon: 'link-outline',
      onPress: () => navigation.navigate('PipelineWebhook', { pipelineId }),
    },
    {
      label: 'Pipeline settings',
      icon: 'settings-outline',
      onPress: () => navigation.navigate('PipelineSettings', { pipelineId }),
    },
  ];
}
