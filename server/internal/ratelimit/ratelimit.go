// Package ratelimit counts attempts in fixed windows. The counters are in PostgreSQL, so a limit
// holds across replicas.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"time"

	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

// RetryAfterDetail names the detail of a rate_limited error that holds the seconds left in the window.
const RetryAfterDetail = "retryAfterSeconds"

// Rule allows MaxCount attempts for each subject in each Window.
type Rule struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// The limits per client address are high, because a whole site can share one address.
var (
	SignInPerAddress             = Rule{Name: "sign-in attempts per client address", MaxCount: 300, Window: 15 * time.Minute}
	PasswordPerAccountAndAddress = Rule{Name: "wrong passwords per account and client address", MaxCount: 10, Window: 15 * time.Minute}
	PasswordPerAccount           = Rule{Name: "wrong passwords per account", MaxCount: 100, Window: 15 * time.Minute}
	PasswordPerSession           = Rule{Name: "wrong passwords per session", MaxCount: 10, Window: 15 * time.Minute}
	PasswordResetPerAddress      = Rule{Name: "password reset requests per client address", MaxCount: 50, Window: time.Hour}
	PasswordResetPerAccount      = Rule{Name: "password reset requests per account", MaxCount: 5, Window: time.Hour}
	CodePerAddress               = Rule{Name: "code attempts per client address", MaxCount: 300, Window: 15 * time.Minute}
	SignUpPerAddress             = Rule{Name: "sign-ups per client address", MaxCount: 10, Window: time.Hour}
	InvitationPerTenant          = Rule{Name: "invitation mails per tenant", MaxCount: 500, Window: time.Hour}
)

// Limiter enforces rules.
type Limiter struct {
	db         *database.DB
	multiplier int
}

// New returns a Limiter that multiplies the MaxCount of every rule by multiplier.
func New(db *database.DB, multiplier int) *Limiter {
	return &Limiter{db: db, multiplier: multiplier}
}

// CountAttempt counts one attempt by subject, and returns rate_limited if it exceeds the rule.
func (l *Limiter) CountAttempt(ctx context.Context, rule Rule, subject string) error {
	return l.CountAttempts(ctx, rule, subject, 1)
}

// CountAttempts is like CountAttempt for several attempts at once.
func (l *Limiter) CountAttempts(ctx context.Context, rule Rule, subject string, attemptCount int) error {
	counter, err := l.db.IncrementRateLimitCounter(ctx, dbgen.IncrementRateLimitCounterParams{
		KeyHash:       hashKey(rule, subject),
		AttemptCount:  int32(attemptCount),
		WindowSeconds: int32(rule.Window.Seconds()),
	})
	if err != nil {
		return err
	}
	if maxCount := rule.MaxCount * l.multiplier; int(counter.AttemptCount) > maxCount {
		return apperror.New(apperror.CodeRateLimited, "limit of %d %s in %s exceeded", maxCount, rule.Name, rule.Window).
			WithDetail(RetryAfterDetail, counter.RemainingSeconds)
	}
	return nil
}

// ResetAttempts discards the attempts that subject has made under rule.
func (l *Limiter) ResetAttempts(ctx context.Context, rule Rule, subject string) error {
	return l.db.DeleteRateLimitCounter(ctx, hashKey(rule, subject))
}

// hashKey gives keys a fixed size, and keeps mistyped addresses out of the database.
func hashKey(rule Rule, subject string) []byte {
	hash := sha256.Sum256([]byte(rule.Name + ":" + subject))
	return hash[:]
}
