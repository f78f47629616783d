package submission

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/attachment"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/record"
	"sealsheet/server/internal/sliceutil"
)

// ReviewSubmission sets the review state and the comment of one submission.
func (service Service) ReviewSubmission(ctx context.Context, actor access.Actor, id uuid.UUID, request api.ReviewSubmissionRequest) (api.Review, error) {
	if request.ReviewComment != nil {
		if err := envelope.Validate("reviewComment", *request.ReviewComment); err != nil {
			return api.Review{}, err
		}
	} else if request.ReviewState == api.ReviewStateReturned {
		return api.Review{}, apperror.New(apperror.CodeInvalidRequest, "reviewState returned requires reviewComment")
	}
	reviews, err := service.updateReviews(ctx, actor, []api.RecordRevision{{ID: id, Revision: request.Revision}}, request.ReviewState, request.ReviewComment)
	if err != nil {
		return api.Review{}, err
	}
	return reviews[0], nil
}

// ApproveSubmissions approves all of the submissions or none.
func (service Service) ApproveSubmissions(ctx context.Context, actor access.Actor, request api.ApproveSubmissionsRequest) (api.ReviewList, error) {
	reviews, err := service.updateReviews(ctx, actor, request.Submissions, api.ReviewStateApproved, nil)
	return api.ReviewList{Reviews: reviews}, err
}

// DeleteSubmissions deletes the content and blobs of all of the submissions or none. Where the
// current revision is deleted, the one before it becomes current.
func (service Service) DeleteSubmissions(ctx context.Context, actor access.Actor, ids []uuid.UUID) error {
	return service.Feed.Edit(ctx, actor, func(tx *changefeed.Tx) error {
		headers, err := getManagedHeaders(ctx, tx, actor, ids)
		if err != nil {
			return err
		}
		if err := tx.MarkSubmissionsDeleted(ctx, dbgen.MarkSubmissionsDeletedParams{TenantID: tx.TenantID, Ids: ids}); err != nil {
			return err
		}
		if err := attachment.ReleaseBlobs(ctx, tx.Tx, tx.TenantID, access.OwnerTypeSubmission, ids...); err != nil {
			return err
		}
		for _, header := range headers {
			if err := finishDeletion(ctx, tx, actor, header); err != nil {
				return err
			}
		}
		tx.AfterCommit(func() { service.Feed.Notify(tx.TenantID, api.TopicSubmissions) })
		return tx.RecordDeletions(ctx, api.RecordTypeReview, ids...)
	})
}

func finishDeletion(ctx context.Context, tx *changefeed.Tx, actor access.Actor, header dbgen.ListSubmissionHeadersRow) error {
	if header.IsDeleted {
		return nil
	}
	if err := refreshCurrentRevision(ctx, tx, header.FormID, header.RootID); err != nil {
		return err
	}
	return audit.Record(ctx, tx.Tx, actor, audit.Event{
		Action: api.AuditActionSubmissionDeleted, TargetType: "submission", TargetID: header.ID,
		Details: map[string]string{"formId": header.FormID.String()},
	})
}

func (service Service) updateReviews(ctx context.Context, actor access.Actor, items []api.RecordRevision, state api.ReviewState, comment *string) ([]api.Review, error) {
	ids := sliceutil.Map(items, func(item api.RecordRevision) uuid.UUID { return item.ID })
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) ([]api.Review, error) {
		headers, err := getManagedHeaders(ctx, tx, actor, ids)
		if err != nil {
			return nil, err
		}
		for _, item := range items {
			if headers[item.ID].IsDeleted {
				return nil, access.NewNotFoundError()
			}
			if err := record.RequireRevision(item.ID, headers[item.ID].Revision, item.Revision); err != nil {
				return nil, err
			}
		}
		params := dbgen.UpdateReviewsParams{TenantID: tx.TenantID, Ids: ids, ReviewState: string(state), ReviewComment: comment}
		if state != api.ReviewStatePending {
			params.ReviewerID, params.ReviewedAt = &actor.UserID, &tx.ChangedAt
		}
		if err := tx.UpdateReviews(ctx, params); err != nil {
			return nil, err
		}
		tx.AfterCommit(func() { service.Feed.Notify(tx.TenantID, api.TopicSubmissions) })
		return recordReviewChanges(ctx, tx, ids)
	})
}

// getManagedHeaders fails unless every id names a submission, deleted or not, that the actor manages.
func getManagedHeaders(ctx context.Context, tx *changefeed.Tx, actor access.Actor, ids []uuid.UUID) (map[uuid.UUID]dbgen.ListSubmissionHeadersRow, error) {
	rows, err := tx.ListSubmissionHeaders(ctx, dbgen.ListSubmissionHeadersParams{TenantID: tx.TenantID, Ids: ids})
	if err != nil {
		return nil, err
	}
	if len(rows) < len(sliceutil.Unique(ids)) {
		return nil, access.NewNotFoundError()
	}
	headers := make(map[uuid.UUID]dbgen.ListSubmissionHeadersRow, len(rows))
	var formIDs []uuid.UUID
	for _, row := range rows {
		headers[row.ID] = row
		formIDs = append(formIDs, row.FormID)
	}
	return headers, access.RequireManage(ctx, tx.Queries, actor, api.TargetTypeSubmissions, sliceutil.Unique(formIDs)...)
}

// recordReviewChanges sends the reviews of ids to their submitters, and returns them.
func recordReviewChanges(ctx context.Context, tx *changefeed.Tx, ids []uuid.UUID) ([]api.Review, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	rows, err := tx.ListReviewsByID(ctx, dbgen.ListReviewsByIDParams{TenantID: tx.TenantID, Ids: ids})
	if err != nil {
		return nil, err
	}
	changes := sliceutil.Map(rows, func(row dbgen.ListReviewsByIDRow) changefeed.Change {
		return changefeed.Change{
			RecordType: api.RecordTypeReview, RecordID: row.ID, Audience: access.AudienceSubmitter,
			UserID: row.UserID, SizeBytes: len(*cmp.Or(row.ReviewComment, new(""))),
		}
	})
	return sliceutil.Map(rows, record.ToReview), tx.RecordChanges(ctx, changes...)
}
