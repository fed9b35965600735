import { CatalogueScreen } from '../../screens/catalogue/CatalogueScreen';
import { PromoScreen } from '../../screens/catalogue/PromoScreen';
import { LeaderboardScreen } from '../../screens/leaderboard/LeaderboardScreen';
import { NewsItemScreen } from '../../screens/news/NewsItemScreen';
import { NewsScreen } from '../../screens/news/NewsScreen';
import { MonthlyReportScreen } from '../../screens/report/MonthlyReportScreen';
import { AppStack } from '../AppStack';

export const programScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Leaderboard" component={LeaderboardScreen} />
    <AppStack.Screen name="MonthlyReport" component={MonthlyReportScreen} />
    <AppStack.Screen name="Catalogue" component={CatalogueScreen} />
    <AppStack.Screen name="News" component={NewsScreen} />
    <AppStack.Screen name="NewsItem" component={NewsItemScreen} />
    <AppStack.Screen name="Promo" component={PromoScreen} />
  </AppStack.Group>
);
