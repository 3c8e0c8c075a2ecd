import type {
  CreateReviewData,
  DeleteReviewData,
  ListMyReviewsData,
  ListReviewsData,
  MyReview,
  MyReviewPage,
  ReportReviewData,
  ReviewPage,
  ReviewSummary,
  UpdateReviewData,
} from '@/api/generated';

import {FakeApiError, type FakeHandler, defineHandler} from './createFakeApi';
import {createProfile, requireFakeToken} from './memberHandlers';

const {userId, displayName: authorName} = createProfile();

/** By default, the fake member's review of place 1. */
export function createReview(overrides: Partial<MyReview> = {}): MyReview {
  return {
    id: '1',
    userId,
    authorName,
    targetType: 'place',
    targetId: '1',
    targetName: 'The Linden Café',
    rating: 4,
    accessRating: 5,
    text: 'Level entrance and helpful staff.',
    criteriaExperienced: [],
    status: 'published',
    rejectReason: null,
    createdAt: '2027-01-04T10:00:00Z',
    editedAt: null,
    ...overrides,
  };
}

function summarizeReviews(reviews: MyReview[]): ReviewSummary {
  const computeAverage = (name: 'rating' | 'accessRating') =>
    reviews.reduce((sum, review) => sum + review[name], 0) / reviews.length || null;
  const criteriaIds = reviews.flatMap(review => review.criteriaExperienced);
  return {
    ratingCount: reviews.length,
    ratingAvg: computeAverage('rating'),
    accessibilityRatingAvg: computeAverage('accessRating'),
    ratingDistribution: [1, 2, 3, 4, 5].map(
      rating => reviews.filter(review => review.rating === rating).length,
    ),
    experiencedCounts: Object.fromEntries(
      criteriaIds.map(id => [id, criteriaIds.filter(other => other === id).length]),
    ),
  };
}

/** Serves and changes `reviews`, which all belong to one target. */
export function createReviewHandlers(reviews: MyReview[] = []): FakeHandler[] {
  const findIndex = (id: string) => reviews.findIndex(review => review.id === id);
  const listOwnReviews = () => reviews.filter(review => review.userId === userId);

  return [
    defineHandler<ListReviewsData, ReviewPage>('GET', '/reviews', () => {
      const items = reviews.filter(review => review.status !== 'hidden');
      return {items, nextCursor: null, summary: summarizeReviews(items)};
    }),
    defineHandler<ListMyReviewsData, MyReviewPage>('GET', '/reviews/mine', ({token}) => {
      requireFakeToken(token);
      return {items: listOwnReviews(), nextCursor: null};
    }),
    defineHandler<CreateReviewData, MyReview>('POST', '/reviews', ({token, body}) => {
      requireFakeToken(token);
      if (listOwnReviews().length > 0) {
        const message = 'You have already reviewed this place.';
        throw new FakeApiError(409, {code: 'already_reviewed', message});
      }
      const review = createReview({id: String(reviews.length + 100), ...body});
      reviews.unshift(review);
      return review;
    }),
    defineHandler<UpdateReviewData, MyReview>('PUT', '/reviews/{review_id}', ({path, body}) =>
      Object.assign(reviews[findIndex(path.review_id)] ?? createReview(), body),
    ),
    defineHandler<DeleteReviewData, void>('DELETE', '/reviews/{review_id}', ({path}) => {
      reviews.splice(findIndex(path.review_id), 1);
    }),
    defineHandler<ReportReviewData, void>('POST', '/reviews/{review_id}/report', ({token}) =>
      requireFakeToken(token),
    ),
  ];
}
