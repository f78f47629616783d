package recordtest

import (
	"net/url"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
)

// Device keeps the synced state of one user, as the app does.
type Device struct {
	Client *apitest.Client
	// PageLimit is the limit of each request; 0 uses the server's default.
	PageLimit int
	// Records holds api.Form, api.Folder and the other synced types by id.
	Records     map[uuid.UUID]any
	Permissions []api.EffectivePermission
	position    *api.SyncPosition
}

// SyncNewDevice returns a device after its first sync.
func SyncNewDevice(t *testing.T, client *apitest.Client) *Device {
	t.Helper()
	device := &Device{Client: client}
	device.Sync(t)
	return device
}

// Sync applies pages until none is left, and returns the records that they delivered.
func (device *Device) Sync(t *testing.T) map[uuid.UUID]any {
	t.Helper()
	delivered := map[uuid.UUID]any{}
	for {
		page := device.SyncPage(t)
		addRecords(delivered, page)
		if !page.HasMore {
			return delivered
		}
	}
}

// SyncPage fetches and applies one page.
func (device *Device) SyncPage(t *testing.T) api.SyncPage {
	t.Helper()
	page := Get[api.SyncPage](t, device.Client, "/sync?"+device.buildQuery().Encode())
	if device.Records == nil || page.IsReset {
		device.Records = map[uuid.UUID]any{}
	}
	addRecords(device.Records, page)
	for _, revoked := range page.Revoked {
		delete(device.Records, revoked.ID)
	}
	if page.Permissions != nil {
		device.Permissions = *page.Permissions
	}
	device.position = &page.Position
	return page
}

func (device *Device) buildQuery() url.Values {
	query := url.Values{}
	if device.PageLimit > 0 {
		query.Set("limit", strconv.Itoa(device.PageLimit))
	}
	if position := device.position; position != nil {
		query.Set("since", position.Since.Format(time.RFC3339Nano))
		query.Set("epoch", position.Epoch.String())
		if position.AfterID != nil {
			query.Set("afterId", position.AfterID.String())
		}
	}
	return query
}

func addRecords(records map[uuid.UUID]any, page api.SyncPage) {
	addByID(records, page.Forms, func(record api.Form) uuid.UUID { return record.ID })
	addByID(records, page.FormVersions, func(record api.FormVersion) uuid.UUID { return record.ID })
	addByID(records, page.Folders, func(record api.Folder) uuid.UUID { return record.ID })
	addByID(records, page.Files, func(record api.FileEntry) uuid.UUID { return record.ID })
	addByID(records, page.ContactGroups, func(record api.ContactGroup) uuid.UUID { return record.ID })
	addByID(records, page.Contacts, func(record api.Contact) uuid.UUID { return record.ID })
	addByID(records, page.Tasks, func(record api.Task) uuid.UUID { return record.ID })
	addByID(records, page.Reviews, func(record api.Review) uuid.UUID { return record.ID })
	addByID(records, page.TenantProfiles, func(record api.TenantProfile) uuid.UUID { return record.ID })
}

func addByID[T any](records map[uuid.UUID]any, items []T, getID func(T) uuid.UUID) {
	for _, item := range items {
		records[getID(item)] = item
	}
}
