// As a style, since NativeWind turns a shadow class into Android's hard elevation.
import { SOFT_SHADOW } from '@ohtli/theme';

export const raised = { boxShadow: SOFT_SHADOW };
