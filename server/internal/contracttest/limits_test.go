package contracttest

import (
	"bytes"
	"fmt"
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/recordtest"
)

func TestOversizedBodyIsRefusedUnread(t *testing.T) {
	t.Parallel()
	runForOperations(t, hasJSONBody, func(t *testing.T, f *fixture, operation operation, route *routers.Route) {
		limitBytes := 9 << 20
		if operation.policy.isPublic {
			limitBytes = 16 << 10
		}

		upload := f.admin.StartRawRequest(t, route.Method, request{id: uuid.New()}.buildPath(route), fmt.Sprint("Content-Length: ", limitBytes+1))

		actual := upload.ReadResponse(t).RequireError(t, apperror.CodePayloadTooLarge)
		assert.Contains(t, actual.Message, fmt.Sprint(limitBytes))
	})
}

func TestChunkedBodyIsRefusedAtTheLimit(t *testing.T) {
	t.Parallel()
	upload := apitest.NewServer(t).Anonymous().StartRawRequest(t, http.MethodPost, "/auth/login", "Transfer-Encoding: chunked")

	upload.SendBytes(t, append([]byte("fffffff\r\n"), bytes.Repeat([]byte(" "), 17<<10)...))

	upload.ReadResponse(t).RequireError(t, apperror.CodePayloadTooLarge)
}

func TestUnauthenticatedBodyIsRefusedUnread(t *testing.T) {
	t.Parallel()
	upload := apitest.NewServer(t).Anonymous().StartRawRequest(t, http.MethodPost, "/submissions", "Content-Length: 8000000")

	upload.ReadResponse(t).RequireError(t, apperror.CodeSessionExpired)
}

func TestRefusalReachesClientThatSendsWholeBodyFirst(t *testing.T) {
	t.Parallel()
	upload := apitest.NewServer(t).Anonymous().StartRawRequest(t, http.MethodPut, "/blobs/"+uuid.NewString(), "Content-Length: 16000000")

	upload.SendBytes(t, apitest.NewBlobContent(16_000_000))

	upload.ReadResponse(t).RequireError(t, apperror.CodeSessionExpired)
}

func TestLargestSubmissionFitsTheBodyLimit(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateTenant(t).Admin
	submission := recordtest.NewSubmissionRequest(recordtest.CreatePublishedForm(t, admin).ID)
	submission.Payload = recordtest.NewLargeEnvelope(envelope.MaxBytes - 20)
	for range 1000 {
		submission.Attachments = append(submission.Attachments, uuid.New())
	}

	// The request passes every size check, and fails only because its blobs were never uploaded.
	admin.Send(t, http.MethodPost, "/submissions", submission).RequireError(t, apperror.CodeBlobMissing)

	submission.Attachments = append(submission.Attachments, uuid.New())
	admin.Send(t, http.MethodPost, "/submissions", submission).RequireError(t, apperror.CodeInvalidRequest)
}

func TestUnknownRouteAndMethodGetJSONErrors(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()

	client.Send(t, http.MethodGet, "/unknown", nil).RequireError(t, apperror.CodeNotFound)
	client.Send(t, http.MethodPatch, "/sync", nil).RequireError(t, apperror.CodeMethodNotAllowed)
}
