// Package apitest runs the real server for tests, and creates tenants and members through its API.
package apitest

import (
	"bytes"
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"sealsheet/server/internal/app"
	"sealsheet/server/internal/config"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbtest"
	"sealsheet/server/internal/jobs"
	"sealsheet/server/internal/mailer/mailtest"
)

// WaitTimeout bounds the wait for something that happens in the background.
const WaitTimeout = 60 * time.Second

// Option changes the configuration of a test server.
type Option func(*config.Config)

// WithDefaultRateLimits applies the production limits, which test servers otherwise raise.
func WithDefaultRateLimits(settings *config.Config) {
	settings.RateLimitMultiplier = 1
}

// Server is a running replica.
type Server struct {
	URL    string
	Config config.Config
	// DB is the replica's own pool.
	DB   *database.DB
	SMTP *mailtest.Server
	// Stop shuts the replica down gracefully. The end of the test calls it too.
	Stop func()

	httpClient *http.Client
	log        *synchronizedBuffer
}

// NewServer starts a server with its own database, blob directory and SMTP server.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	smtpServer := mailtest.NewServer(t)
	settings := config.Config{
		Storage:             config.Storage{BlobDirectory: t.TempDir()},
		Links:               config.Links{PublicURL: "https://forms.example.com"},
		SMTP:                smtpServer.Settings(),
		SessionSecret:       rand.Text() + rand.Text(),
		TokenLifetime:       time.Hour,
		SocketPingInterval:  time.Minute,
		BcryptCost:          bcrypt.MinCost,
		RateLimitMultiplier: 100_000,
		IsSignUpOpen:        true,
		OperatorContact:     "operator@example.com",
	}
	for _, option := range options {
		option(&settings)
	}
	if settings.DatabaseURL == "" {
		settings.DatabaseURL = dbtest.NewURL(t)
	}
	return startServer(t, settings, smtpServer)
}

// StartReplica starts another server on the same database and blob directory.
func (s *Server) StartReplica(t testing.TB, options ...Option) *Server {
	t.Helper()
	settings := s.Config
	for _, option := range options {
		option(&settings)
	}
	return startServer(t, settings, s.SMTP)
}

func startServer(t testing.TB, settings config.Config, smtpServer *mailtest.Server) *Server {
	t.Helper()
	db := dbtest.Open(t, settings.DatabaseURL)
	log := &synchronizedBuffer{}
	logger := slog.New(slog.NewMultiHandler(
		slog.NewJSONHandler(log, &slog.HandlerOptions{Level: slog.LevelDebug}),
		slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}),
	))
	application, err := app.New(settings, db, logger)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- application.Serve(ctx, listener) }()
	httpClient := &http.Client{Transport: &http.Transport{}, Timeout: WaitTimeout}
	stop := sync.OnceFunc(func() {
		httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-serveErrors)
	})
	t.Cleanup(stop)
	return &Server{
		URL: "http://" + listener.Addr().String(), Config: settings, DB: db, SMTP: smtpServer, Stop: stop,
		httpClient: httpClient, log: log,
	}
}

// Anonymous returns a client without a token.
func (s *Server) Anonymous() *Client {
	return NewClient(s.URL, s.httpClient)
}

// GetLog returns everything that the replica has logged, at the debug level.
func (s *Server) GetLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.buffer.String()
}

// Execute runs an SQL statement, to set up a state that only time would produce.
func (s *Server) Execute(t testing.TB, statement string, arguments ...any) {
	t.Helper()
	_, err := s.DB.Pool.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

// RunJob enqueues a job and waits until the server has completed it.
func (s *Server) RunJob(t testing.TB, args river.JobArgs) {
	t.Helper()
	queue, err := jobs.NewQueue(s.DB)
	require.NoError(t, err)
	inserted, err := queue.Insert(t.Context(), args, nil)
	require.NoError(t, err)
	require.Eventually(t, func() bool {
		job, err := queue.JobGet(t.Context(), inserted.Job.ID)
		return err == nil && job.State == rivertype.JobStateCompleted
	}, WaitTimeout, 20*time.Millisecond, "job %s did not complete", args.Kind())
}

type synchronizedBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *synchronizedBuffer) Write(content []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(content)
}
