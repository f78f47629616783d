package apitest

import (
	"crypto/rand"
	"encoding/base64"
	"strings"

	"sealsheet/server/internal/api"
)

const (
	// Password belongs to every user that this package creates.
	Password = "correct horse battery"
	// BlobBytes is the size of the blobs of UploadBlob: 100 bytes of plaintext, once encrypted.
	BlobBytes = 131
)

// NewEmail returns an unused address.
func NewEmail() string {
	return strings.ToLower(rand.Text()) + "@example.com"
}

// NewDevice describes a phone.
func NewDevice() api.DeviceInfo {
	return api.DeviceInfo{Name: "Test phone", Platform: api.DevicePlatformAndroid}
}

// NewTenantRequest returns a valid sign-up with an unused address.
func NewTenantRequest() api.CreateTenantRequest {
	return api.CreateTenantRequest{
		Name: "Test Tenant", Email: NewEmail(), DisplayName: "Test Admin", Password: Password,
		KeyCheck: generateBase64(32), KeySalt: generateBase64(16), Device: NewDevice(),
	}
}

// NewEnvelope returns random bytes in the format of an encrypted record.
func NewEnvelope() string {
	return "v1:" + generateBase64(12) + ":" + generateBase64(48)
}

// NewBlobContent returns sizeBytes random bytes in the format of an encrypted blob.
func NewBlobContent(sizeBytes int) []byte {
	content := generateBytes(sizeBytes)
	copy(content, "v1:")
	return content
}

func generateBase64(byteCount int) string {
	return base64.StdEncoding.EncodeToString(generateBytes(byteCount))
}

func generateBytes(byteCount int) []byte {
	content := make([]byte, byteCount)
	_, _ = rand.Read(content) // It never returns an error.
	return content
}
