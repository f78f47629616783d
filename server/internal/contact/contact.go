package contact

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/record"
	"sealsheet/server/internal/sliceutil"
)

// CreateContacts stores all of a batch or none. Contacts that are already stored stay as they are.
func (service Service) CreateContacts(ctx context.Context, actor access.Actor, request api.CreateContactsRequest) (api.ContactList, error) {
	params := dbgen.InsertContactsParams{TenantID: actor.TenantID, ContactGroupID: request.ContactGroupID}
	for index, contact := range request.Contacts {
		if err := envelope.Validate(fmt.Sprintf("contacts[%d].payload", index), contact.Payload); err != nil {
			return api.ContactList{}, err
		}
		params.Ids = append(params.Ids, contact.ID)
		params.Payloads = append(params.Payloads, contact.Payload)
	}
	if len(sliceutil.Unique(params.Ids)) < len(params.Ids) {
		return api.ContactList{}, apperror.New(apperror.CodeInvalidRequest, "contacts holds an id more than once")
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.ContactList, error) {
		if err := requireManage(ctx, tx, actor, request.ContactGroupID); err != nil {
			return api.ContactList{}, err
		}
		params.ChangedAt = tx.ChangedAt
		insertedRows, err := tx.InsertContacts(ctx, params)
		if err != nil {
			return api.ContactList{}, err
		}
		inserted, err := recordContactChanges(ctx, tx, insertedRows)
		if err != nil || len(insertedRows) == len(params.Ids) {
			return inserted, err
		}
		return getRepeatedBatch(ctx, tx, params)
	})
}

// UpdateContact edits a contact, and moves it if the group differs.
func (service Service) UpdateContact(ctx context.Context, actor access.Actor, contactID uuid.UUID, request api.UpdateContactRequest) (api.Contact, error) {
	if err := envelope.Validate("payload", request.Payload); err != nil {
		return api.Contact{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.Contact, error) {
		rows, err := getMovableContacts(ctx, tx, actor, []uuid.UUID{contactID}, request.ContactGroupID)
		if err != nil {
			return api.Contact{}, err
		}
		if err := record.RequireRevision(contactID, rows[0].Revision, request.Revision); err != nil {
			return api.Contact{}, err
		}
		row, err := tx.UpdateContact(ctx, dbgen.UpdateContactParams{
			TenantID: tx.TenantID, ID: contactID, ContactGroupID: request.ContactGroupID, Payload: request.Payload, ChangedAt: tx.ChangedAt,
		})
		if err != nil {
			return api.Contact{}, err
		}
		_, err = recordContactChanges(ctx, tx, []dbgen.Contact{row})
		return record.ToContact(row), err
	})
}

// MoveContacts moves all of the contacts or none.
func (service Service) MoveContacts(ctx context.Context, actor access.Actor, request api.MoveContactsRequest) (api.ContactList, error) {
	ids := sliceutil.Unique(request.Ids)
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.ContactList, error) {
		if _, err := getMovableContacts(ctx, tx, actor, ids, request.ContactGroupID); err != nil {
			return api.ContactList{}, err
		}
		rows, err := tx.MoveContacts(ctx, dbgen.MoveContactsParams{
			TenantID: tx.TenantID, Ids: ids, ContactGroupID: request.ContactGroupID, ChangedAt: tx.ChangedAt,
		})
		if err != nil {
			return api.ContactList{}, err
		}
		return recordContactChanges(ctx, tx, rows)
	})
}

// DeleteContacts deletes all of the contacts or none. An id that was deleted earlier is accepted.
func (service Service) DeleteContacts(ctx context.Context, actor access.Actor, requestIDs []uuid.UUID) error {
	ids := sliceutil.Unique(requestIDs)
	return service.Feed.Edit(ctx, actor, func(tx *changefeed.Tx) error {
		rows, err := tx.ListContactsByID(ctx, dbgen.ListContactsByIDParams{TenantID: tx.TenantID, Ids: ids})
		if err != nil {
			return err
		}
		tombstoneCount, err := tx.CountContactTombstones(ctx, dbgen.CountContactTombstonesParams{TenantID: tx.TenantID, Ids: ids})
		if err != nil {
			return err
		}
		if len(rows)+int(tombstoneCount) < len(ids) {
			return access.NewNotFoundError()
		}
		for groupID, contactIDs := range groupIDsByContactGroup(rows) {
			if err := deleteFromGroup(ctx, tx, actor, groupID, contactIDs); err != nil {
				return err
			}
		}
		return nil
	})
}

func deleteFromGroup(ctx context.Context, tx *changefeed.Tx, actor access.Actor, groupID uuid.UUID, contactIDs []uuid.UUID) error {
	if err := requireManage(ctx, tx, actor, groupID); err != nil {
		return err
	}
	if err := tx.DeleteContacts(ctx, dbgen.DeleteContactsParams{TenantID: tx.TenantID, Ids: contactIDs}); err != nil {
		return err
	}
	if err := tx.RecordDeletions(ctx, api.RecordTypeContact, contactIDs...); err != nil {
		return err
	}
	return audit.Record(ctx, tx.Tx, actor, audit.Event{
		Action: api.AuditActionContactsDeleted, TargetType: "contactGroup", TargetID: groupID,
		Details: map[string]string{"count": strconv.Itoa(len(contactIDs))},
	})
}

// getRepeatedBatch returns the stored contacts of a batch, unless one of them has other content.
func getRepeatedBatch(ctx context.Context, tx *changefeed.Tx, params dbgen.InsertContactsParams) (api.ContactList, error) {
	rows, err := tx.ListContactsByID(ctx, dbgen.ListContactsByIDParams{TenantID: tx.TenantID, Ids: params.Ids})
	if err != nil {
		return api.ContactList{}, err
	}
	for _, row := range rows {
		if err := record.RequireSameContent(row.ID, row.Payload, params.Payloads[slices.Index(params.Ids, row.ID)]); err != nil {
			return api.ContactList{}, err
		}
	}
	return api.ContactList{Contacts: sliceutil.Map(rows, record.ToContact)}, nil
}

// getMovableContacts fails unless all ids exist and the actor manages their groups and newGroupID.
func getMovableContacts(ctx context.Context, tx *changefeed.Tx, actor access.Actor, ids []uuid.UUID, newGroupID uuid.UUID) ([]dbgen.Contact, error) {
	rows, err := tx.ListContactsByID(ctx, dbgen.ListContactsByIDParams{TenantID: tx.TenantID, Ids: ids})
	if err != nil {
		return nil, err
	}
	if len(rows) < len(ids) {
		return nil, access.NewNotFoundError()
	}
	groupIDs := slices.Collect(maps.Keys(groupIDsByContactGroup(rows)))
	return rows, requireManage(ctx, tx, actor, append(groupIDs, newGroupID)...)
}

func groupIDsByContactGroup(rows []dbgen.Contact) map[uuid.UUID][]uuid.UUID {
	contactIDs := map[uuid.UUID][]uuid.UUID{}
	for _, row := range rows {
		contactIDs[row.ContactGroupID] = append(contactIDs[row.ContactGroupID], row.ID)
	}
	return contactIDs
}

func recordContactChanges(ctx context.Context, tx *changefeed.Tx, rows []dbgen.Contact) (api.ContactList, error) {
	changes := sliceutil.Map(rows, func(row dbgen.Contact) changefeed.Change {
		return changefeed.Change{
			RecordType: api.RecordTypeContact, RecordID: row.ID, Audience: access.AudienceTarget,
			TargetType: api.TargetTypeContactGroup, TargetID: row.ContactGroupID, SizeBytes: len(row.Payload),
		}
	})
	return api.ContactList{Contacts: sliceutil.Map(rows, record.ToContact)}, tx.RecordChanges(ctx, changes...)
}
