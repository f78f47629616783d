// Package changefeed orders the changes of each tenant, serves them as sync pages, and notifies
// connected clients of them.
package changefeed

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/database"
)

// Feed is safe for concurrent use. Notifications are delivered only while Run is running.
type Feed struct {
	db          *database.DB
	logger      *slog.Logger
	pending     *pendingNotifications
	subscribers *subscriberRegistry
	stopped     chan struct{}
}

// New returns a Feed on db.
func New(db *database.DB, logger *slog.Logger) *Feed {
	return &Feed{
		db:          db,
		logger:      logger,
		pending:     newPendingNotifications(),
		subscribers: newSubscriberRegistry(),
		stopped:     make(chan struct{}),
	}
}

// Run exchanges notifications with all replicas until ctx ends.
func (feed *Feed) Run(ctx context.Context) {
	defer close(feed.stopped)
	var group sync.WaitGroup
	group.Go(func() { feed.runPublisher(ctx) })
	group.Go(func() { feed.runListener(ctx) })
	group.Wait()
}

// Stopped is closed when Run has returned.
func (feed *Feed) Stopped() <-chan struct{} {
	return feed.stopped
}

// Notify announces a committed change to the subscribers on all replicas. It does not block.
func (feed *Feed) Notify(tenantID uuid.UUID, topic api.Topic) {
	feed.pending.add(formatPayload(tenantID, topic))
}

// Subscribe returns a channel that receives a value after topic has changed. Changes that occur
// while a value is waiting are merged into it.
func (feed *Feed) Subscribe(tenantID uuid.UUID, topic api.Topic) (signal <-chan struct{}, unsubscribe func()) {
	return feed.subscribers.add(formatPayload(tenantID, topic))
}

func formatPayload(tenantID uuid.UUID, topic api.Topic) string {
	return tenantID.String() + ":" + string(topic)
}

// sendSignal sends on a channel with capacity 1, unless a signal is already waiting.
func sendSignal(signal chan<- struct{}) {
	select {
	case signal <- struct{}{}:
	default:
	}
}
