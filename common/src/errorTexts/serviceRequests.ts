export const serviceRequestErrorTexts = {
  already_taken: 'Bu buyurtma allaqachon olingan',
};
