package httpapi

import (
	"context"
	"net/http"
	"slices"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
)

const (
	socketTimeout         = 10 * time.Second
	maxSocketMessageBytes = 4096

	statusSessionInvalid websocket.StatusCode = 4401
)

// openNotificationSocket serves one client until it disconnects, its session ends or the server stops.
func (h *handler) openNotificationSocket(writer http.ResponseWriter, request *http.Request) {
	// The socket carries no cookie and authenticates by token, so its origin is irrelevant.
	connection, err := websocket.Accept(writer, request, &websocket.AcceptOptions{OriginPatterns: []string{"*"}})
	if err != nil {
		return
	}
	connection.SetReadLimit(maxSocketMessageBytes)

	status := websocket.StatusGoingAway
	err = h.serveSocket(request.Context(), connection)
	if apperror.HasCode(err, apperror.CodeSessionExpired) || apperror.HasCode(err, apperror.CodeSessionRevoked) {
		status = statusSessionInvalid
	}
	_ = connection.Close(status, "")
}

func (h *handler) serveSocket(ctx context.Context, connection *websocket.Conn) error {
	authentication, err := readSocketAuthentication(ctx, connection)
	if err != nil {
		return err
	}
	actor, err := h.Accounts.Authenticate(ctx, authentication.Token)
	if err != nil {
		return err
	}
	syncSignal, unsubscribeSync := h.subscribeIfRequested(actor.TenantID, authentication, api.TopicSync)
	defer unsubscribeSync()
	submissionsSignal, unsubscribeSubmissions := h.subscribeIfRequested(actor.TenantID, authentication, api.TopicSubmissions)
	defer unsubscribeSubmissions()
	ticker := time.NewTicker(h.Config.SocketPingInterval)
	defer ticker.Stop()

	ctx = connection.CloseRead(ctx)
	err = writeSocketMessage(ctx, connection, api.SocketMessageTypeReady)
	for err == nil {
		select {
		case <-syncSignal:
			err = writeSocketMessage(ctx, connection, api.SocketMessageTypeSync)
		case <-submissionsSignal:
			err = writeSocketMessage(ctx, connection, api.SocketMessageTypeSubmissions)
		case <-ticker.C:
			err = h.verifySocket(ctx, connection, authentication.Token)
		case <-ctx.Done():
			return ctx.Err()
		case <-h.Feed.Stopped():
			return nil
		}
	}
	return err
}

// subscribeIfRequested returns a nil channel, which never receives, for a topic that was not requested.
func (h *handler) subscribeIfRequested(tenantID uuid.UUID, authentication api.SocketAuthentication, topic api.Topic) (<-chan struct{}, func()) {
	if !slices.Contains(authentication.Topics, topic) {
		return nil, func() {}
	}
	return h.Feed.Subscribe(tenantID, topic)
}

// verifySocket fails when the client no longer answers or its session has ended.
func (h *handler) verifySocket(ctx context.Context, connection *websocket.Conn, token string) error {
	ctx, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	if err := connection.Ping(ctx); err != nil {
		return err
	}
	_, err := h.Accounts.Authenticate(ctx, token)
	return err
}

func readSocketAuthentication(ctx context.Context, connection *websocket.Conn) (authentication api.SocketAuthentication, err error) {
	ctx, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	err = wsjson.Read(ctx, connection, &authentication)
	return authentication, err
}

func writeSocketMessage(ctx context.Context, connection *websocket.Conn, messageType api.SocketMessageType) error {
	ctx, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	return wsjson.Write(ctx, connection, api.SocketMessage{Type: messageType})
}
