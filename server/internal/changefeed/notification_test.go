package changefeed_test

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/config"
	"sealsheet/server/internal/recordtest"
)

func dialSocket(t *testing.T, server *apitest.Server, token string, topics ...api.Topic) *websocket.Conn {
	t.Helper()
	connection, _, err := websocket.Dial(t.Context(), server.URL+"/notifications", nil) //nolint:bodyclose // The connection owns the body.
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.CloseNow() })
	require.NoError(t, wsjson.Write(t.Context(), connection, api.SocketAuthentication{Type: "authenticate", Token: token, Topics: topics}))
	return connection
}

func readMessage(t *testing.T, connection *websocket.Conn) (string, error) {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), apitest.WaitTimeout)
	defer cancel()
	_, message, err := connection.Read(ctx)
	return string(message), err
}

func requireMessage(t *testing.T, connection *websocket.Conn, expectedType string) {
	t.Helper()
	message, err := readMessage(t, connection)
	require.NoError(t, err)
	require.JSONEq(t, `{"type":"`+expectedType+`"}`, message)
}

func requireClose(t *testing.T, connection *websocket.Conn, expected websocket.StatusCode) {
	t.Helper()
	_, err := readMessage(t, connection)
	require.Equal(t, expected, websocket.CloseStatus(err))
}

func waitForSignal(t *testing.T, signal <-chan struct{}) {
	t.Helper()
	select {
	case <-signal:
	case <-time.After(apitest.WaitTimeout):
		require.Fail(t, "no notification arrived")
	}
}

// startFeed runs a Feed on the database of server, and returns once it is listening.
func startFeed(t *testing.T, server *apitest.Server) *changefeed.Feed {
	t.Helper()
	feed := changefeed.New(server.DB, slog.New(slog.DiscardHandler))
	signal, unsubscribe := feed.Subscribe(uuid.New(), api.TopicSync)
	defer unsubscribe()
	go feed.Run(t.Context())
	t.Cleanup(func() { <-feed.Stopped() })
	waitForSignal(t, signal)
	return feed
}

func TestChangesOnOneReplicaReachASocketOnAnother(t *testing.T) {
	server, tenant := setUp(t)
	form := recordtest.CreatePublishedForm(t, tenant.Admin)
	replica := server.StartReplica(t)
	syncSocket := dialSocket(t, replica, tenant.Admin.Token, api.TopicSync)
	submissionsSocket := dialSocket(t, replica, tenant.Admin.Token, api.TopicSubmissions)
	requireMessage(t, syncSocket, "ready")
	requireMessage(t, submissionsSocket, "ready")

	recordtest.PublishForm(t, tenant.Admin, form)
	requireMessage(t, syncSocket, "sync")
	recordtest.Submit(t, tenant.Admin, recordtest.NewSubmissionRequest(form.ID))
	requireMessage(t, submissionsSocket, "submissions")
}

func TestANotificationReachesOnlyItsTenantAndTopic(t *testing.T) {
	server, _ := setUp(t)
	sender, receiver, tenantID := startFeed(t, server), startFeed(t, server), uuid.New()
	matching, _ := receiver.Subscribe(tenantID, api.TopicSync)
	otherTopic, _ := receiver.Subscribe(tenantID, api.TopicSubmissions)
	otherTenant, _ := receiver.Subscribe(uuid.New(), api.TopicSync)

	sender.Notify(tenantID, api.TopicSync)

	waitForSignal(t, matching)
	assert.Empty(t, otherTopic)
	assert.Empty(t, otherTenant)
}

func TestARolledBackWriteDoesNotNotify(t *testing.T) {
	server, tenant := setUp(t)
	feed, markerID := startFeed(t, server), uuid.New()
	tenantID := uuid.New()
	server.Execute(t, "INSERT INTO tenants SELECT $1, name, key_check, key_salt, status, trial_ends_at FROM tenants WHERE id = $2", tenantID, tenant.ID)
	server.Execute(t, "INSERT INTO tenant_clocks (tenant_id) VALUES ($1)", tenantID)
	signal, _ := feed.Subscribe(tenantID, api.TopicSync)
	markerSignal, _ := feed.Subscribe(markerID, api.TopicSync)

	require.ErrorIs(t, feed.Write(t.Context(), tenantID, func(*changefeed.Tx) error { return assert.AnError }), assert.AnError)

	for range 2 {
		feed.Notify(markerID, api.TopicSync)
		waitForSignal(t, markerSignal)
	}
	assert.Empty(t, signal)
}

func TestSubscribersAreSignalledAfterTheListenerReconnects(t *testing.T) {
	server, _ := setUp(t)
	signal, _ := startFeed(t, server).Subscribe(uuid.New(), api.TopicSync)

	server.Execute(t, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN sealsheet_changes'")

	waitForSignal(t, signal)
}

func TestAStoppingFeedSendsItsPendingNotifications(t *testing.T) {
	server, _ := setUp(t)
	tenantID := uuid.New()
	signal, _ := startFeed(t, server).Subscribe(tenantID, api.TopicSync)
	sender := changefeed.New(server.DB, slog.New(slog.DiscardHandler))
	sender.Notify(tenantID, api.TopicSync)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	sender.Run(ctx)

	waitForSignal(t, signal)
}

func TestASocketWithAnInvalidTokenIsClosed(t *testing.T) {
	server, _ := setUp(t)

	requireClose(t, dialSocket(t, server, "invalid", api.TopicSync), 4401)
}

func TestASocketIsClosedOnceItsSessionEnds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(settings *config.Config) { settings.SocketPingInterval = 20 * time.Millisecond })
	connection := dialSocket(t, server, server.CreateTenant(t).Admin.Token)
	requireMessage(t, connection, "ready")

	server.Execute(t, "UPDATE sessions SET revoked_at = now()")

	requireClose(t, connection, 4401)
}

func TestShutdownClosesSockets(t *testing.T) {
	server, tenant := setUp(t)
	connection := dialSocket(t, server, tenant.Admin.Token)
	requireMessage(t, connection, "ready")

	go server.Stop()

	requireClose(t, connection, websocket.StatusGoingAway)
}
