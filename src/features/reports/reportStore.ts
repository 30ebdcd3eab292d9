import { create } from 'zustand';
import type { ContentType, UserSummary } from '@/api/generated/api.schemas';

export interface ReportTarget {
  targetType: ContentType;
  targetId: string;
  /** Absent for content without a visible author, such as an ad. */
  author?: UserSummary;
  /** Quoted in the sheet. */
  text?: string;
  /** Called after the report is filed; a detail screen closes here. */
  onReported?: () => void;
}

export const useReportStore = create<{ target: ReportTarget | null }>(() => ({ target: null }));

export const openReportSheet = (target: ReportTarget) => useReportStore.setState({ target });
