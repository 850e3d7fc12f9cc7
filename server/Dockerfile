FROM golang:1.26.8 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /witmark ./cmd/witmark

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /witmark /usr/local/bin/witmark
# A container's loopback address is unreachable for Prometheus. Do not publish this port.
ENV METRICS_ADDR=:9464
EXPOSE 8080
ENTRYPOINT ["witmark"]
CMD ["serve"]
