import {DailySummaryScreen} from '../dailySummary/DailySummaryScreen';
import {ExportScreen} from '../export/ExportScreen';

export const dashboardRoutes = [
  {name: 'DailySummary', component: DailySummaryScreen, isOwnerOnly: true},
  {name: 'Export', component: ExportScreen, isOwnerOnly: true},
];
