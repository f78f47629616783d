package changefeed

import (
	"context"
	"sync"

	"github.com/jackc/pgx/v5"
)

func (feed *Feed) runListener(ctx context.Context) {
	for {
		err := feed.receiveNotifications(ctx)
		if ctx.Err() != nil {
			return
		}
		feed.logger.WarnContext(ctx, "the notification connection failed", "error", err)
		waitForInterval(ctx, retryInterval)
	}
}

// receiveNotifications listens on a connection of its own until that connection fails or ctx ends.
func (feed *Feed) receiveNotifications(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, feed.db.Pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	if _, err := connection.Exec(ctx, "LISTEN "+notificationChannel); err != nil {
		return err
	}
	// Notifications sent while this replica was not listening are lost.
	feed.subscribers.signalAll()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		feed.subscribers.signalPayload(notification.Payload)
	}
}

// subscriberRegistry holds the subscribers of this replica by notification payload.
type subscriberRegistry struct {
	mutex   sync.Mutex
	signals map[string]map[chan struct{}]struct{}
}

func newSubscriberRegistry() *subscriberRegistry {
	return &subscriberRegistry{signals: map[string]map[chan struct{}]struct{}{}}
}

func (registry *subscriberRegistry) add(payload string) (<-chan struct{}, func()) {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	signal := make(chan struct{}, 1)
	if registry.signals[payload] == nil {
		registry.signals[payload] = map[chan struct{}]struct{}{}
	}
	registry.signals[payload][signal] = struct{}{}
	return signal, func() { registry.remove(payload, signal) }
}

func (registry *subscriberRegistry) remove(payload string, signal chan struct{}) {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	delete(registry.signals[payload], signal)
	if len(registry.signals[payload]) == 0 {
		delete(registry.signals, payload)
	}
}

func (registry *subscriberRegistry) signalPayload(payload string) {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	for signal := range registry.signals[payload] {
		sendSignal(signal)
	}
}

func (registry *subscriberRegistry) signalAll() {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	for _, signals := range registry.signals {
		for signal := range signals {
			sendSignal(signal)
		}
	}
}
