package changefeed

import (
	"context"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

const (
	notificationChannel = "sealsheet_changes"
	// publishInterval is the least time between two NOTIFY statements of one replica.
	publishInterval = 250 * time.Millisecond
	retryInterval   = time.Second
	flushTimeout    = 2 * time.Second
)

// NotifyNow makes the clients of a tenant sync. It is for commands that do not run a Feed.
func NotifyNow(ctx context.Context, db *database.DB, tenantID uuid.UUID) error {
	return sendNotifications(ctx, db, []string{formatPayload(tenantID, api.TopicSync)})
}

func sendNotifications(ctx context.Context, db *database.DB, payloads []string) error {
	return db.SendNotifications(ctx, dbgen.SendNotificationsParams{Channel: notificationChannel, Payloads: payloads})
}

// runPublisher sends NOTIFY outside the write transactions, because PostgreSQL serialises the
// commits of all transactions that notify.
func (feed *Feed) runPublisher(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			feed.flushNotifications(ctx)
			return
		case <-feed.pending.signal:
		}
		interval := publishInterval
		payloads := feed.pending.takeAll()
		if err := sendNotifications(ctx, feed.db, payloads); err != nil {
			if ctx.Err() == nil {
				feed.logger.WarnContext(ctx, "sending notifications failed", "error", err)
			}
			feed.pending.add(payloads...)
			interval = retryInterval
		}
		waitForInterval(ctx, interval)
	}
}

// flushNotifications sends what is pending after ctx has ended, for the clients of other replicas.
func (feed *Feed) flushNotifications(ctx context.Context) {
	payloads := feed.pending.takeAll()
	if len(payloads) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), flushTimeout)
	defer cancel()
	if err := sendNotifications(ctx, feed.db, payloads); err != nil {
		feed.logger.WarnContext(ctx, "sending the last notifications failed", "error", err)
	}
}

func waitForInterval(ctx context.Context, interval time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(interval):
	}
}

// pendingNotifications coalesces equal payloads until the publisher takes them.
type pendingNotifications struct {
	mutex    sync.Mutex
	payloads map[string]struct{}
	signal   chan struct{}
}

func newPendingNotifications() *pendingNotifications {
	return &pendingNotifications{payloads: map[string]struct{}{}, signal: make(chan struct{}, 1)}
}

func (pending *pendingNotifications) add(payloads ...string) {
	pending.mutex.Lock()
	defer pending.mutex.Unlock()
	for _, payload := range payloads {
		pending.payloads[payload] = struct{}{}
	}
	sendSignal(pending.signal)
}

func (pending *pendingNotifications) takeAll() []string {
	pending.mutex.Lock()
	defer pending.mutex.Unlock()
	payloads := slices.Collect(maps.Keys(pending.payloads))
	clear(pending.payloads)
	return payloads
}
