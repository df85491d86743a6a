export function getBackupFileName(backupDate: string): string {
  return `Tallygrove-backup-${backupDate}.json`;
}
