// Package record converts database rows to API records, and holds the conflict rules that all
// records share.
package record

import (
	openapitypes "github.com/oapi-codegen/runtime/types"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/database/dbgen"
)

func ToForm(row dbgen.Form) api.Form {
	return api.Form{
		ID: row.ID, Name: row.Name, Status: api.FormStatus(row.Status), Version: int(row.Version),
		TemplateID: row.TemplateID, HasDraft: row.HasDraft, Revision: int(row.Revision),
		CreatedAt: row.CreatedAt, UpdatedAt: row.UpdatedAt,
	}
}

func ToFormVersion(row dbgen.FormVersion) api.FormVersion {
	return api.FormVersion{
		ID: row.ID, FormID: row.FormID, Version: int(row.Version), Schema: row.Schema, PublishedAt: row.PublishedAt,
	}
}

func ToSubmission(row dbgen.ListSubmissionsByIDRow) api.Submission {
	return api.Submission{
		ID: row.ID, FormID: row.FormID, FormVersion: int(row.FormVersion), UserID: row.UserID, UserName: row.UserName,
		Payload: row.Payload, Attachments: row.Attachments,
		RootID: row.RootID, RevisesID: row.RevisesID, TaskID: row.TaskID, IsCurrent: row.IsCurrent,
		ReviewState: api.ReviewState(row.ReviewState), ReviewComment: row.ReviewComment,
		ReviewerName: row.ReviewerName, ReviewedAt: row.ReviewedAt,
		Revision: int(row.Revision), CreatedAt: row.CreatedAt, ReceivedAt: row.ReceivedAt,
	}
}

func ToReview(row dbgen.ListReviewsByIDRow) api.Review {
	return api.Review{
		ID: row.ID, FormID: row.FormID, FormVersion: int(row.FormVersion), RootID: row.RootID, IsCurrent: row.IsCurrent,
		ReviewState: api.ReviewState(row.ReviewState), ReviewComment: row.ReviewComment,
		ReviewerName: row.ReviewerName, ReviewedAt: row.ReviewedAt,
		Revision: int(row.Revision), ReceivedAt: row.ReceivedAt,
	}
}

func ToTask(row dbgen.ListTasksByIDRow) api.Task {
	task := row.Task
	return api.Task{
		ID: task.ID, FormID: task.FormID, AssigneeID: task.AssigneeID, AssigneeName: row.AssigneeName,
		DueDate: openapitypes.Date{Time: task.DueDate.Time}, DueTime: task.DueTime, Payload: task.Payload,
		Status: api.TaskStatus(task.Status), SubmissionID: task.SubmissionID, CompletedAt: task.CompletedAt,
		Revision: int(task.Revision), CreatedAt: task.CreatedAt, UpdatedAt: task.UpdatedAt,
	}
}

func ToFolder(row dbgen.Folder) api.Folder {
	return api.Folder{ID: row.ID, ParentID: row.ParentID, Name: row.Name, Revision: int(row.Revision), UpdatedAt: row.UpdatedAt}
}

func ToFile(row dbgen.File) api.FileEntry {
	return api.FileEntry{
		ID: row.ID, FolderID: row.FolderID, Name: row.Name, Mime: row.Mime, SizeBytes: row.SizeBytes, BlobID: row.BlobID,
		Version: int(row.Version), Revision: int(row.Revision), UpdatedAt: row.UpdatedAt,
	}
}

func ToContactGroup(row dbgen.ContactGroup) api.ContactGroup {
	return api.ContactGroup{ID: row.ID, Name: row.Name, Revision: int(row.Revision), UpdatedAt: row.UpdatedAt}
}

func ToContact(row dbgen.Contact) api.Contact {
	return api.Contact{
		ID: row.ID, ContactGroupID: row.ContactGroupID, Payload: row.Payload,
		Revision: int(row.Revision), UpdatedAt: row.UpdatedAt,
	}
}

func ToProfile(row dbgen.TenantProfile) api.TenantProfile {
	return api.TenantProfile{ID: row.TenantID, Payload: row.Payload, Revision: int(row.Revision), UpdatedAt: row.UpdatedAt}
}
