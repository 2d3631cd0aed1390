export const documentsMessages = {
  create: 'Upload document',
  showMore: 'Show more',
  vkfNumber: 'VKF {{number}}',
  valid: 'Valid',
  expired: 'Expired',
  lastDay: 'Last day',
  daysLeft_one: '{{count}} day',
  daysLeft_other: '{{count}} days',
  noExpiry: 'No expiry date',
  percent: '{{percent}}%',
  uploadFailed: 'Failed',
  fileState: {
    keptOffline: 'Kept offline',
    downloading: 'Download pending',
    notUploaded: 'Not uploaded yet',
  },
};
