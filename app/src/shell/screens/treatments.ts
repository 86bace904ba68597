import { RecommendationScreen } from '../../features/recommendations/RecommendationScreen';
import { RecommendationsScreen } from '../../features/recommendations/RecommendationsScreen';
import { RecommendScreen } from '../../features/recommendations/RecommendScreen';
import { SignTreatmentsScreen } from '../../features/recommendations/SignTreatmentsScreen';
import { TreatmentScreen } from '../../features/treatments/TreatmentScreen';
import type { ScreensOf } from '../../routes/routes';
import type { TreatmentRoutes } from '../../routes/treatments';

export const treatmentScreens: ScreensOf<TreatmentRoutes> = {
  Treatment: TreatmentScreen,
  Recommendations: RecommendationsScreen,
  Recommend: RecommendScreen,
  Recommendation: RecommendationScreen,
  SignTreatments: SignTreatmentsScreen,
};
