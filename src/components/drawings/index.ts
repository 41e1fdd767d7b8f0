import { featureDrawings } from './featureDrawings';
import { stateDrawings } from './stateDrawings';

export const drawings = { ...featureDrawings, ...stateDrawings };
