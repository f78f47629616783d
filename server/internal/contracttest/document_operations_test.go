package contracttest

import (
	"testing"

	"github.com/google/uuid"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/recordtest"
)

var documentAndContactOperations = []operation{
	{"createFolder/at the top", adminOfOwnTenant, isBlocked, func(*testing.T, *fixture) request {
		return request{body: recordtest.NewFolderRequest(nil)}
	}},
	{"createFolder", manageFolder, isBlocked, func(t *testing.T, f *fixture) request {
		return request{body: recordtest.NewFolderRequest(new(f.createFolder(t).ID))}
	}},
	{"updateFolder", manageFolder, isBlocked, func(t *testing.T, f *fixture) request {
		folder := f.createFolder(t)
		return request{id: folder.ID, body: api.UpdateFolderRequest{ParentID: new(f.createFolder(t).ID), Name: folder.Name, Revision: folder.Revision}}
	}},
	{"deleteFolder", manageFolder, isBlocked, func(t *testing.T, f *fixture) request {
		return request{id: f.createFile(t).FolderID}
	}},
	{"createFile", manageFolder, isBlocked, func(t *testing.T, f *fixture) request {
		return request{body: recordtest.NewFileRequest(f.createFolder(t).ID, f.uploadBlob(t))}
	}},
	{"updateFile", manageFolder, isBlocked, func(t *testing.T, f *fixture) request {
		file := f.createFile(t)
		return request{id: file.ID, body: api.UpdateFileRequest{FolderID: f.createFolder(t).ID, Name: file.Name, Revision: file.Revision}}
	}},
	{"deleteFile", manageFolder, isBlocked, func(t *testing.T, f *fixture) request {
		return request{id: f.createFile(t).ID}
	}},
	{"replaceFileContent", manageFolder, isBlocked, func(t *testing.T, f *fixture) request {
		file := f.createFile(t)
		return request{id: file.ID, body: api.ReplaceFileContentRequest{
			Name: file.Name, Mime: file.Mime, SizeBytes: file.SizeBytes, BlobID: f.uploadBlob(t), Revision: file.Revision,
		}}
	}},
	{"uploadBlob", signedIn, isBlocked, func(*testing.T, *fixture) request {
		return request{id: uuid.New(), body: apitest.NewBlobContent(apitest.BlobBytes)}
	}},
	{"downloadBlob/of a file", readFolder, staysOpen, func(t *testing.T, f *fixture) request {
		return request{id: f.createFile(t).BlobID}
	}},
	{"downloadBlob/of a submission", readSubmissions, staysOpen, func(t *testing.T, f *fixture) request {
		return request{id: f.createSubmission(t).Attachments[0]}
	}},
	{"createContactGroup", adminOfOwnTenant, isBlocked, func(*testing.T, *fixture) request {
		return request{body: api.CreateContactGroupRequest{ID: uuid.New(), Name: apitest.NewEnvelope()}}
	}},
	{"updateContactGroup", manageContactGroup, isBlocked, func(t *testing.T, f *fixture) request {
		group := f.createContactGroup(t)
		return request{id: group.ID, body: api.UpdateContactGroupRequest{Name: apitest.NewEnvelope(), Revision: group.Revision}}
	}},
	{"deleteContactGroup", manageContactGroup, isBlocked, func(t *testing.T, f *fixture) request {
		return request{id: f.createContact(t).ContactGroupID}
	}},
	{"createContacts", manageContactGroup, isBlocked, func(t *testing.T, f *fixture) request {
		return request{body: recordtest.NewContactsRequest(f.createContactGroup(t).ID, 1)}
	}},
	{"updateContact", manageContactGroup, isBlocked, func(t *testing.T, f *fixture) request {
		contact := f.createContact(t)
		return request{id: contact.ID, body: api.UpdateContactRequest{
			ContactGroupID: f.createContactGroup(t).ID, Payload: contact.Payload, Revision: contact.Revision,
		}}
	}},
	{"moveContacts", manageContactGroup, isBlocked, func(t *testing.T, f *fixture) request {
		return request{body: api.MoveContactsRequest{Ids: []uuid.UUID{f.createContact(t).ID}, ContactGroupID: f.createContactGroup(t).ID}}
	}},
	{"deleteContacts", manageContactGroup, isBlocked, func(t *testing.T, f *fixture) request {
		return request{body: api.IDList{Ids: []uuid.UUID{f.createContact(t).ID}}}
	}},
}
