package demo

import "context"

func (seeder *seeder) seedModeration(context.Context) error {
	return nil
}
