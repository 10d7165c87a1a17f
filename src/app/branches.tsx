export { BranchListScreen as default } from '@/components/branches/BranchListScreen';
