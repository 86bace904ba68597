import { TreatmentScreen } from '../../features/treatments/TreatmentScreen';
import { OutsideTreatmentScreen } from '../../features/treatments/OutsideTreatmentScreen';
import { RecommendScreen } from '../../features/recommendations/RecommendScreen';
import { RecommendationScreen } from '../../features/recommendations/RecommendationScreen';
import { SignTreatmentsScreen } from '../../features/recommendations/SignTreatmentsScreen';
import type { TreatmentRoutes } from '../../routes/treatments';
import type { ScreensOf } from '../../routes/routes';

export const treatmentScreens: ScreensOf<TreatmentRoutes> = {
  Treatment: TreatmentScreen,
  OutsideTreatment: OutsideTreatmentScreen,
  Recommend: RecommendScreen,
  Recommendation: RecommendationScreen,
  SignTreatments: SignTreatmentsScreen,
};
