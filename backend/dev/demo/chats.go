package demo

import "context"

func (seeder *seeder) seedChats(context.Context) error {
	return nil
}
