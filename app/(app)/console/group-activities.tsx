export { StaffGroupActivitiesScreen as default } from '@/features/groups/StaffGroupActivitiesScreen';
